import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { AccessibilityInfo } from 'react-native';

/**
 * The moves that row `index` of `count` can make with no gesture, as
 * `[{ label, icon, onPress }]`. Each calls `onMove(toIndex)`.
 */
export function reorderActionsOf({ index, count, onMove }) {
  const moveTo = (place, label, icon) => ({
    label,
    icon,
    onPress() {
      onMove(place);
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
  ].filter(Boolean);
}

/** The props that offer such `actions` to a screen reader. */
export const spokenActionProps = actions => ({
  accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
  onAccessibilityAction: ({ nativeEvent }) =>
    actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
});
