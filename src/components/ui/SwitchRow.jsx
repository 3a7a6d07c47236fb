import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { Press } from './Press';
import { RowLayout } from './RowLayout';
import { useEasedSwitch } from './useEasedSwitch';

const KNOB_TRAVEL = 20;

/** A panel's on or off setting. The whole row is the switch. */
export function SwitchRow({ label, hint, icon, value, onChange, disabled }) {
  const { colors } = useTheme();
  const position = useEasedSwitch(value);
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateX: position.value * KNOB_TRAVEL }] }),
    [position],
  );
  const track = value
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.ground, borderColor: colors.fieldEdge };
  const knob = { backgroundColor: value ? colors.onBrand : colors.fieldEdge };

  return (
    <Press
      role="switch"
      feedback="row"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowLayout icon={icon} label={label} hint={hint}>
        <View style={[styles.track, track]}>
          <Animated.View style={[styles.knob, knob, slide]} />
        </View>
      </RowLayout>
    </Press>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: radius.pill },
  knob: { width: 20, height: 20, borderRadius: radius.pill },
});
