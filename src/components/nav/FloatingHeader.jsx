import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { MenuSheet } from '../../overlays/MenuSheet';
import { openSheet } from '../../overlays/sheets';
import { space } from '../../theme/tokens';
import { DownloadsButton } from '../downloads/DownloadsButton';
import { CastButton } from '../player/CastButton';
import { Avatar } from '../ui/Avatar';
import { Logotype } from '../ui/Logotype';
import { Press } from '../ui/Press';
import { FloatingBar } from './FloatingBar';

/** The header that the tabs share: the logotype, Cast, Downloads, and the avatar that opens the menu. */
export function FloatingHeader() {
  const { profile } = useSession();
  return (
    <FloatingBar>
      <Logotype style={styles.logotype} />
      <CastButton />
      <DownloadsButton />
      <Press
        label="Menu"
        onPress={() => openSheet(MenuSheet)}
        style={styles.avatar}
      >
        <Avatar profile={profile} />
      </Press>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  logotype: { flex: 1 },
  avatar: { padding: space.xxs },
});
