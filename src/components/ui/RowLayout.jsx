import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Txt } from './Txt';

/** What rows in panels and sheets share: an icon, a label over `below` and a hint, then children. */
export function RowLayout({
  icon,
  iconFilled,
  label,
  below,
  hint,
  color,
  style,
  children,
}) {
  return (
    <View style={[styles.row, style]}>
      {icon && (
        <Icon icon={icon} color={color ?? 'textMuted'} filled={iconFilled} />
      )}
      <View style={styles.words}>
        <Txt variant="itemName" color={color}>
          {label}
        </Txt>
        {below}
        {Boolean(hint) && (
          <Txt variant="supporting" color="textMuted">
            {hint}
          </Txt>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.hair },
});
