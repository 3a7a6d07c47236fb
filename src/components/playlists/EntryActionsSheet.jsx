import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ListMinus from 'lucide-react-native/icons/list-minus';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ItemActionsSheet } from '../../overlays/ItemActionsSheet';
import { MenuRow } from '../../overlays/MenuRow';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { Sheet } from '../ui/Sheet';

/** What can be done to an entry with no gesture: `[{ label, icon, onPress }]`. */
export function entryActionsOf({ index, count, onMove, onRemove }) {
  const moveTo = (place, label, icon) => ({
    label,
    icon,
    onPress() {
      onMove(index, place);
      AccessibilityInfo.announceForAccessibility(
        `Moved to ${place + 1} of ${count}`,
      );
    },
  });
  const last = count - 1;
  return [
    index > 1 && moveTo(0, 'Move to top', ArrowUpToLine),
    index > 0 && moveTo(index - 1, 'Move up', ArrowUp),
    index < last && moveTo(index + 1, 'Move down', ArrowDown),
    index < last - 1 && moveTo(last, 'Move to end', ArrowDownToLine),
    { label: 'Remove from playlist', icon: ListMinus, onPress: onRemove },
  ].filter(Boolean);
}

/** An entry's `actions`, above its item's own where that can play. */
export function EntryActionsSheet({ item, actions }) {
  const { colors } = useTheme();
  const rows = actions.map(action => (
    <MenuRow key={action.label} {...action} />
  ));
  return item.whyUnavailable ? (
    <Sheet title={item.title} subtitle={item.whyUnavailable}>
      {rows}
    </Sheet>
  ) : (
    <ItemActionsSheet item={item}>
      {rows}
      <View style={[styles.rule, { backgroundColor: colors.divider }]} />
    </ItemActionsSheet>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, marginVertical: space.xs },
});
