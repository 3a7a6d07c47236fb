import { useMemo } from 'react';
import { fetchIptvGuide } from '../../api/live';
import { useOpenItem } from '../../hooks/useOpenItem';
import { isOnAir } from '../../lib/channelSlots';
import { guideRowOf } from '../../live/listings';
import { openSheet } from '../../stores/sheets';
import { GuidePage } from '../guide/GuidePage';
import { useGuide } from '../guide/useGuide';
import { ProgrammeSheet } from './ProgrammeSheet';

/** The next 24 hours of a lineup. */
export function IptvGuide({ viewKey, lineup, header, empty }) {
  const { playItem } = useOpenItem();
  const { view, span, nowMs } = useGuide(viewKey, (client, params) =>
    fetchIptvGuide(client, { ...lineup, ...params }),
  );
  const rows = useMemo(
    () => view.items.map(channel => guideRowOf(channel, span)),
    [view.items, span],
  );

  const watch = row => playItem({ ...row, slots: [], lineup });
  const pressSlot = (channel, slot, atMs) =>
    isOnAir(slot, atMs)
      ? watch(channel)
      : openSheet(ProgrammeSheet, { channel, slot });

  return (
    <GuidePage
      header={header}
      view={view}
      empty={empty}
      rows={rows}
      span={span}
      nowMs={nowMs}
      onPressRow={watch}
      onPressSlot={pressSlot}
    />
  );
}
