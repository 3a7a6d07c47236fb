import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { slotsFrom } from '../../lib/channelSlots';
import { layout, space } from '../../theme/tokens';
import { useContentInsets } from '../nav/useContentInsets';
import { FoldingPanel } from '../ui/FoldingPanel';
import { SheetRow } from '../ui/SheetRow';
import { canOpen, factsOf } from './guideSlots';
import { useLiveRow } from './useLiveRow';

function RowPanel({ row, tickMs, onPressSlot }) {
  const live = useLiveRow(row, tickMs);
  const { nowMs } = live;
  const slots = slotsFrom(live.slots, nowMs);
  return (
    <FoldingPanel
      title={row.name}
      summary={slots[0]?.title}
      style={styles.panel}
    >
      {slots.map(slot => (
        <SheetRow
          key={slot.start}
          label={slot.title}
          reason={joinFacts(...factsOf(slot, nowMs))}
          disabled={!canOpen(slot, nowMs)}
          onPress={() => onPressSlot(row, slot, nowMs)}
        />
      ))}
    </FoldingPanel>
  );
}

/** The guide as one folding list for each channel; see Guide.jsx. */
export function GuideList({ rows, nowMs, onPressSlot, onEndReached }) {
  const { bottom } = useContentInsets();
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({ item: row }) => (
        <RowPanel
          key={row.id}
          row={row}
          tickMs={nowMs}
          onPressSlot={onPressSlot}
        />
      )}
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: layout.pageEdge, marginTop: space.sm },
});
