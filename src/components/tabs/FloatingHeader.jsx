import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { CastButton } from '../cast/CastButton';
import { DownloadsButton } from '../downloadControls/DownloadsButton';
import { FloatingBar } from '../nav/FloatingBar';
import { Avatar } from '../ui/Avatar';
import { Logotype } from '../ui/Logotype';
import { Press } from '../ui/Press';
import { MenuSheet } from './MenuSheet';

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
