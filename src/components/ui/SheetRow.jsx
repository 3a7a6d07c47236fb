import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Press } from './Press';
import { RowLayout } from './RowLayout';

function inkOf({ disabled, destructive, selected }) {
  if (disabled) {
    return 'textHint';
  }
  if (destructive) {
    return 'negative';
  }
  return selected ? 'brand' : undefined;
}

function markOf({ role, selected }) {
  if (role === 'checkbox') {
    return selected ? SquareCheck : Square;
  }
  return selected && Check;
}

/**
 * An action in a sheet or, when `selected` is true or false, a choice with a
 * tick. A `disabled` row is greyed and keeps its `reason` readable.
 */
export function SheetRow({
  icon,
  iconFilled,
  label,
  reason,
  selected,
  destructive = false,
  disabled = false,
  role = selected === undefined ? 'button' : 'radio',
  onPress,
}) {
  const mark = markOf({ role, selected });
  const spoken = {
    role,
    'aria-label': joinSpoken(label, reason),
    'aria-checked': selected,
  };
  const row = (
    <RowLayout
      icon={icon}
      iconFilled={iconFilled}
      label={label}
      hint={reason}
      color={inkOf({ disabled, destructive, selected })}
      style={styles.row}
    >
      {mark && <Icon icon={mark} color={selected ? 'brand' : 'textHint'} />}
    </RowLayout>
  );

  return disabled ? (
    <View accessible aria-disabled {...spoken}>
      {row}
    </View>
  ) : (
    <Press feedback="row" onPress={onPress} {...spoken}>
      {row}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.lg, paddingHorizontal: 0, paddingVertical: space.sm },
});
