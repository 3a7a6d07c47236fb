import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { slotsFrom, timesOf } from '../../lib/channelSlots';
import { layout, space } from '../../theme/tokens';
import { useContentInsets } from '../nav/useContentInsets';
import { FoldingPanel } from '../ui/FoldingPanel';
import { SheetRow } from '../ui/SheetRow';

function RowPanel({ row, nowMs, onPressSlot }) {
  const slots = slotsFrom(row.slots, nowMs);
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
          reason={joinFacts(slot.caption, timesOf(slot))}
          onPress={() => onPressSlot(row, slot)}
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
          nowMs={nowMs}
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
