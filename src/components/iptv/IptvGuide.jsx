import { useMemo } from 'react';
import { View } from 'react-native';
import { fetchIptvGuide } from '../../api/live';
import { useGuide } from '../../hooks/useGuide';
import { useOpenItem } from '../../hooks/useOpenItem';
import { isOnAir } from '../../lib/channelSlots';
import { guideRowOf } from '../../live/listings';
import { openSheet } from '../../overlays/sheets';
import { ChannelLogo } from '../channels/ChannelLogo';
import { Guide } from '../guide/Guide';
import { FloatingHeader } from '../nav/FloatingHeader';
import { Ground } from '../nav/Ground';
import { useContentInsets } from '../nav/useContentInsets';
import { ViewStates } from '../ui/ViewStates';
import { ProgrammeSheet } from './ProgrammeSheet';

/** The next 24 hours of a lineup. */
export function IptvGuide({ viewKey, lineup, header, empty }) {
  const { playItem } = useOpenItem();
  const { top } = useContentInsets();
  const { view, span, nowMs } = useGuide(viewKey, (client, params) =>
    fetchIptvGuide(client, { ...lineup, ...params }),
  );
  const rows = useMemo(
    () => view.items.map(channel => guideRowOf(channel, span)),
    [view.items, span],
  );

  const watch = row => playItem({ ...row, slots: [], lineup });
  const pressSlot = (channel, slot) =>
    isOnAir(slot, nowMs)
      ? watch(channel)
      : openSheet(ProgrammeSheet, { channel, slot });

  return (
    <Ground>
      <FloatingHeader />
      <View style={{ paddingTop: top }}>{header}</View>
      <ViewStates
        view={view}
        isEmpty={({ total }) => total === 0}
        empty={empty}
      >
        {() => (
          <Guide
            key={span.fromMs}
            rows={rows}
            span={span}
            nowMs={nowMs}
            Logo={ChannelLogo}
            onPressRow={watch}
            onPressSlot={pressSlot}
            onEndReached={view.loadMore}
          />
        )}
      </ViewStates>
    </Ground>
  );
}
