import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../theme/tokens';
import { formatClock } from '../../utils/formatDuration';
import { adjustableProps } from './adjustableProps';

const STEP_SEC = 10;

function useScrubGesture({ scrubTo, endScrub }, secPerPoint) {
  return useMemo(() => {
    const follow = ({ x }) => scrubTo(x * secPerPoint);
    const finish = (_, isComplete) => endScrub({ isCancelled: !isComplete });
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('scrub')
        .runOnJS(true)
        .minDistance(2)
        .onStart(follow)
        .onUpdate(follow)
        .onEnd(finish),
      Gesture.Tap().runOnJS(true).onStart(follow).onEnd(finish),
    );
  }, [endScrub, scrubTo, secPerPoint]);
}

/**
 * Gives a seek bar its gestures and its screen reader actions.
 * `children(width)` draws the bar. A `scrubber` has `scrubTo(sec)`, `endScrub({
 * isCancelled })` and `skip(bySec)`.
 */
export function PositionSlider({
  scrubber,
  positionSec,
  durationSec,
  style,
  children,
}) {
  const [width, setWidth] = useState(1);
  const gesture = useScrubGesture(scrubber, durationSec / width);
  const spoken = `${formatClock(positionSec)} of ${formatClock(durationSec)}`;

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps(step => scrubber.skip(step * STEP_SEC))}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={spoken}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.target, style]}
      >
        {children(width)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: layout.minTarget },
});
