import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { progressProps, toPercent } from './progressProps';

/** A thin bar filled to `fraction` (0 to 1). It is spoken if it has a `label`. */
export function ProgressBar({
  fraction,
  height = 3,
  color = 'brand',
  label,
  style,
}) {
  const { colors } = useTheme();
  const percent = toPercent(fraction);
  return (
    <View
      {...progressProps(label, percent)}
      style={[styles.track, { backgroundColor: colors.divider }, style]}
    >
      <View
        style={{ height, width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
});
