import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fetchGuide } from '../../api/channels';
import { isOnAir } from '../../lib/channelSlots';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { guideDays } from '../guide/guideDays';
import { GuidePage } from '../guide/GuidePage';
import { asListed } from '../guide/guideSlots';
import { useGuide } from '../guide/useGuide';
import { ChipRow } from '../ui/ChipRow';
import { EmptyGuide } from './EmptyGuide';
import { ShortItemsSheet } from './ShortItemsSheet';
import { useFollowedLineup, withFirstRevision } from './useFollowedLineup';

const VIEW_KEY = 'channels:guide';

const rowOf = channel => ({ ...channel, slots: channel.slots.map(asListed) });

/** The next 24 hours of every channel, or another day of the week, under the tab's `tools`. */
export function ChannelGuide({ tools, onShowCards }) {
  const { navigate } = useNavigation();
  const [dayMs, setDayMs] = useState(null);
  const key = dayMs ? `${VIEW_KEY}:${dayMs}` : VIEW_KEY;
  const { view, span, nowMs } = useGuide(key, withFirstRevision(fetchGuide), {
    dayMs,
  });
  useFollowedLineup(key, view.data?.revision);
  const rows = useMemo(() => view.items.map(rowOf), [view.items]);
  // At midnight, the Tomorrow that was chosen becomes Today.
  if (dayMs && dayMs <= nowMs) {
    setDayMs(null);
  }

  const join = ({ slots, ...channel }) => navigate('WatchChannel', { channel });

  function pressSlot(channel, slot, atMs) {
    if (slot.count) {
      const onOpen = (member, thenMs) => pressSlot(channel, member, thenMs);
      openSheet(ShortItemsSheet, { channel, group: slot, onOpen });
    } else if (isOnAir(slot, atMs)) {
      join(channel);
    } else {
      navigate('Detail', { itemId: slot.albumId ?? slot.itemId });
    }
  }

  const dayChooser = view.data?.total !== 0 && (
    <ChipRow
      label="Day"
      options={guideDays(nowMs)}
      value={dayMs}
      onChange={setDayMs}
      style={styles.days}
    />
  );

  return (
    <GuidePage
      header={
        <>
          {tools}
          {dayChooser}
        </>
      }
      view={view}
      empty={<EmptyGuide onShowCards={onShowCards} />}
      rows={rows}
      span={span}
      nowMs={nowMs}
      onPressRow={join}
      onPressSlot={pressSlot}
      onBackToNow={() => setDayMs(null)}
    />
  );
}

const styles = StyleSheet.create({ days: { marginTop: -space.xs } });
