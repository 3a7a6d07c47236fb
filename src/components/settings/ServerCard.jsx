import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';
import { useObstacle } from '../../hooks/useObstacle';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useStore } from '../../hooks/useStore';
import { hostOf } from '../../lib/serverAddress';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, space } from '../../theme/tokens';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Txt } from '../ui/Txt';
import { ValueRow } from '../ui/ValueRow';

const LINKS = {
  home: { icon: House, words: 'Connected at home', color: 'positive' },
  remote: {
    icon: Globe,
    words: 'Connected through your relay',
    color: 'positive',
  },
  offline: { icon: CloudOff, words: 'Offline', color: 'textMuted' },
};
const EDITIONS = { standard: 'Standard', studio: 'Studio' };

export function ServerCard() {
  const { colors } = useTheme();
  const { server } = useSession();
  const { link, base } = useStore(useServices().transport);
  const { icon, words, color } = LINKS[link];
  const obstacle = useObstacle();

  return (
    <Panel>
      <View accessible style={styles.head}>
        <Disc size={48} fill={colors.brandWash}>
          <Icon icon={icon} size={iconSize.dock} color="brand" />
        </Disc>
        <View style={styles.words}>
          <Txt variant="headingMedium">{server.name}</Txt>
          <Txt variant="supporting" color={color}>
            {obstacle?.title ?? words}
          </Txt>
        </View>
      </View>
      <ValueRow label="Address" value={hostOf(base)} />
      <ValueRow label="Edition" value={EDITIONS[server.edition]} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  words: { flex: 1 },
});
