import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useHasLargeText } from '../../hooks/useTextScale';
import { iconSize } from '../../theme/tokens';
import { Icon } from './Icon';
import { Press } from './Press';
import { RowLayout } from './RowLayout';
import { Txt } from './Txt';

/**
 * A panel's name and value. With `onPress` it is a button. Without, its value
 * can be selected. A `stacked` value stands under the name.
 */
export function ValueRow({
  label,
  value,
  hint,
  icon,
  onPress,
  destructive = false,
  stacked = false,
  disabled,
}) {
  const shownValue = String(value ?? '');
  const isStacked = useHasLargeText() || stacked;
  const valueText = shownValue !== '' && (
    <Txt
      color="textMuted"
      selectable={!onPress}
      style={!isStacked && styles.beside}
    >
      {shownValue}
    </Txt>
  );
  const row = (
    <RowLayout
      icon={icon}
      label={label}
      below={isStacked && valueText}
      hint={hint}
      color={destructive ? 'negative' : undefined}
    >
      {!isStacked && valueText}
      {onPress && !destructive && (
        <Icon icon={ChevronRight} size={iconSize.small} color="textHint" />
      )}
    </RowLayout>
  );

  if (!onPress) {
    return row;
  }
  return (
    <Press
      feedback="row"
      label={joinSpoken(label, shownValue)}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
    >
      {row}
    </Press>
  );
}

const styles = StyleSheet.create({
  beside: { maxWidth: '58%', textAlign: 'right' },
});
