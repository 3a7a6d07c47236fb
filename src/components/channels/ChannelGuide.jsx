import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { fetchGuide } from '../../api/channels';
import { usePagedView } from '../../hooks/usePagedView';
import { useServerNow } from '../../hooks/useServerNow';
import { describeSlot, isOnAir } from '../../lib/channelSlots';
import { guideSpan } from '../../lib/guideGeometry';
import { openSheet } from '../../overlays/sheets';
import { Guide } from '../guide/Guide';
import { FloatingHeader } from '../nav/FloatingHeader';
import { Ground } from '../nav/Ground';
import { useContentInsets } from '../nav/useContentInsets';
import { ViewStates } from '../ui/ViewStates';
import { BlockSheet } from './BlockSheet';
import { ChannelLogo } from './ChannelLogo';
import { NoChannels } from './NoChannels';
import { useKeptCurrent } from './useKeptCurrent';

const VIEW_KEY = 'channels:guide';
const TICK_MS = 15_000;
const RENEW_AFTER_MS = 2 * 60 * 60_000;

const rowOf = channel => ({
  ...channel,
  slots: channel.slots.map(slot => ({ ...slot, ...describeSlot(slot) })),
});

/** The guide's span holds still under the finger, and moves on after some hours. */
function useGuide(nowMs) {
  const [span, setSpan] = useState(() => guideSpan(nowMs));
  if (guideSpan(nowMs).fromMs - span.fromMs >= RENEW_AFTER_MS) {
    setSpan(guideSpan(nowMs));
  }
  const from = dayjs(span.fromMs).toISOString();
  const to = dayjs(span.toMs).toISOString();
  const view = usePagedView(VIEW_KEY, async (client, options) => ({
    ...(await fetchGuide(client, { ...options, from, to })),
    from,
  }));
  useKeptCurrent(VIEW_KEY, { isStale: view.data?.from < from, nowMs });
  const rows = useMemo(() => view.items.map(rowOf), [view.items]);
  return { view, span, rows };
}

/** The next 24 hours of every channel, under the tab's `tools`. */
export function ChannelGuide({ tools }) {
  const { navigate } = useNavigation();
  const { top } = useContentInsets();
  const nowMs = useServerNow(TICK_MS);
  const { view, span, rows } = useGuide(nowMs);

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
