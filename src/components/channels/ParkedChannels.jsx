import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useSession } from '../../hooks/useSession';
import { layout, opacity, space } from '../../theme/tokens';
import { ChannelLogo } from '../guide/ChannelLogo';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { useChannelMenu } from './useChannelMenu';

function ParkedRow({ channel }) {
  const { link } = useSession();
  const openMenu = useChannelMenu(channel);
  const number = `Channel ${channel.number}`;
  return (
    <Press
      feedback="row"
      label={joinSpoken(channel.name, number, 'parked')}
      disabled={link === 'offline'}
      onPress={openMenu}
      style={styles.row}
    >
      <View style={styles.faded}>
        <ChannelLogo channel={channel} />
      </View>
      <View style={styles.words}>
        <Txt variant="itemName" color="textMuted">
          {channel.name}
        </Txt>
        <Txt variant="supporting" color="textHint">
          {number}
        </Txt>
      </View>
      <Icon icon={EllipsisVertical} color="textMuted" />
    </Press>
  );
}

/** The channels that an owner has put away. A tap opens a channel's menu. */
export function ParkedChannels({ channels }) {
  return (
    <Panel title="Parked" style={styles.panel}>
      {channels.map(channel => (
        <ParkedRow key={channel.id} channel={channel} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginVertical: space.md, marginHorizontal: layout.pageEdge },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  faded: { opacity: opacity.disabled },
  words: { flex: 1 },
});
