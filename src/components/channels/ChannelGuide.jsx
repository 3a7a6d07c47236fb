import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { fetchGuide } from '../../api/channels';
import { useGuide } from '../../hooks/useGuide';
import { describeSlot, isOnAir } from '../../lib/channelSlots';
import { openSheet } from '../../overlays/sheets';
import { Guide } from '../guide/Guide';
import { FloatingHeader } from '../nav/FloatingHeader';
import { Ground } from '../nav/Ground';
import { useContentInsets } from '../nav/useContentInsets';
import { ViewStates } from '../ui/ViewStates';
import { BlockSheet } from './BlockSheet';
import { ChannelLogo } from './ChannelLogo';
import { NoChannels } from './NoChannels';

const rowOf = channel => ({
  ...channel,
  slots: channel.slots.map(slot => ({ ...slot, ...describeSlot(slot) })),
});

/** The next 24 hours of every channel, under the tab's `tools`. */
export function ChannelGuide({ tools }) {
  const { navigate } = useNavigation();
  const { top } = useContentInsets();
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
    <Ground>
      <FloatingHeader />
      <View style={{ paddingTop: top }}>{tools}</View>
      <ViewStates
        view={view}
        isEmpty={({ total }) => total === 0}
        empty={<NoChannels />}
      >
        {() => (
          <Guide
            key={span.fromMs}
            rows={rows}
            span={span}
            nowMs={nowMs}
            Logo={ChannelLogo}
            onPressRow={join}
            onPressSlot={pressSlot}
            onEndReached={view.loadMore}
          />
        )}
      </ViewStates>
    </Ground>
  );
}
