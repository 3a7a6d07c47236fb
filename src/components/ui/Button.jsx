import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { Dots } from './Dots';
import { Icon } from './Icon';
import { Press } from './Press';
import { Txt } from './Txt';

/**
 * A pill: 'filled' for a screen's one main action, 'outlined' or 'plain' for
 * the rest. An `icon` or a drawn `glyph` leads the label. While `busy` it shows
 * dots and ignores taps.
 */
export function Button({
  label,
  onPress,
  variant = 'filled',
  destructive = false,
  icon,
  glyph,
  busy = false,
  style,
  ...pressProps
}) {
  const { colors } = useTheme();
  const accent = destructive ? 'negative' : 'brand';
  const { ink, surface } = {
    filled: { ink: 'onBrand', surface: { backgroundColor: colors[accent] } },
    outlined: {
      ink: destructive ? accent : 'textMain',
      surface: {
        borderColor: destructive ? colors.negative : colors.fieldEdge,
      },
    },
    plain: { ink: accent, surface: styles.plain },
  }[variant];

  return (
    <Press
      label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.pill, surface, style]}
      {...pressProps}
    >
      {busy && <Dots color={ink} decorative />}
      {icon && !busy && <Icon icon={icon} color={ink} />}
      {glyph}
      <Txt variant="itemName" color={ink} align="center" style={styles.label}>
        {label}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  plain: { minHeight: layout.minTarget, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
