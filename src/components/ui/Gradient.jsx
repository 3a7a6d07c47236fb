import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

const LINE_ENDS = {
  down: { x2: 0, y2: 1 },
  right: { x2: 1, y2: 0 },
  diagonal: { x2: 1, y2: 1 },
};

/**
 * Fills its parent, running 'down', 'right', 'diagonal' or 'outward'. A stop is
 * `{ color, opacity?, at? }`, with `at` from 0 to 1 and evenly spaced if left
 * out. Keep `color` solid: Android drops the alpha of a stop's colour.
 */
export function Gradient({ stops, direction = 'down', style }) {
  const id = useId();
  const stopElements = stops.map(({ color, opacity = 1, at }, index) => (
    <Stop
      key={index}
      offset={at ?? index / (stops.length - 1)}
      stopColor={color}
      stopOpacity={opacity}
    />
  ));

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.untouchable, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          {direction === 'outward' ? (
            <RadialGradient id={id}>{stopElements}</RadialGradient>
          ) : (
            <LinearGradient id={id} x1={0} y1={0} {...LINE_ENDS[direction]}>
              {stopElements}
            </LinearGradient>
          )}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
