import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { Press } from './Press';
import { Txt } from './Txt';
import { useEasedSwitch } from './useEasedSwitch';

/** Switches between two `options` (`{ value, label }`) with a sliding fill. */
export function TwoPartPill({ options, value, onChange, label, style }) {
  const { colors } = useTheme();
  const side = useEasedSwitch(value === options[1].value);
  const slide = useAnimatedStyle(
    () => ({ left: `${side.value * 50}%` }),
    [side],
  );
  const track = { backgroundColor: colors.raised, borderColor: colors.divider };

  return (
    <View style={[styles.track, track, style]}>
      <View role="radiogroup" aria-label={label} style={styles.parts}>
        <Animated.View
          style={[styles.fill, { backgroundColor: colors.brand }, slide]}
        />
        {options.map(option => (
          <Press
            key={option.value}
            role="radio"
            feedback="row"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.part}
          >
            <Txt
              variant="itemName"
              align="center"
              compact
              color={option.value === value ? 'onBrand' : 'textMuted'}
            >
              {option.label}
            </Txt>
          </Press>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.hair, borderRadius: radius.pill, borderWidth: 1 },
  parts: { flexDirection: 'row' },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '50%',
    borderRadius: radius.pill,
  },
  part: {
    flex: 1,
    minHeight: layout.minTarget,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
