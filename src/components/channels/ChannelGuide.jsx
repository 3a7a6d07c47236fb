import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { fetchGuide } from '../../api/channels';
import { isOnAir, withDescription } from '../../lib/channelSlots';
import { openSheet } from '../../stores/sheets';
import { GuidePage } from '../guide/GuidePage';
import { useGuide } from '../guide/useGuide';
import { BlockSheet } from './BlockSheet';
import { NoChannels } from './NoChannels';

const rowOf = channel => ({
  ...channel,
  slots: channel.slots.map(withDescription),
});

/** The next 24 hours of every channel, under the tab's `tools`. */
export function ChannelGuide({ tools }) {
  const { navigate } = useNavigation();
  const { view, span, nowMs } = useGuide('channels:guide', fetchGuide);
  const rows = useMemo(() => view.items.map(rowOf), [view.items]);

  const join = ({ id, number, name }) =>
    navigate('WatchChannel', { channel: { id, number, name } });
  const onOpen = ({ itemId, albumId }) =>
    navigate('Detail', { itemId: albumId ?? itemId });

  function pressSlot(channel, slot) {
    if (isOnAir(slot, nowMs)) {
      join(channel);
    } else if (slot.count) {
      openSheet(BlockSheet, { channel, block: slot, onOpen });
    } else {
      onOpen(slot);
    }
  }

  return (
    <GuidePage
      header={tools}
      view={view}
      empty={<NoChannels />}
      rows={rows}
      span={span}
      nowMs={nowMs}
      onPressRow={join}
      onPressSlot={pressSlot}
    />
  );
}
