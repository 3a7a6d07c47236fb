import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Press } from './Press';
import { Txt } from './Txt';

/** The filled pill that starts playback, with its small inverted disc. */
export function PlayButton({ label = 'Play', style, ...pressProps }) {
  const { colors } = useTheme();
  return (
    <Press
      label={label}
      style={[styles.pill, { backgroundColor: colors.brand }, style]}
      {...pressProps}
    >
      <Disc size={28} fill={colors.onBrand}>
        <Icon icon={Play} size={13} color="brand" filled />
      </Disc>
      <Txt variant="itemName" color="onBrand" style={styles.label}>
        {label}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
