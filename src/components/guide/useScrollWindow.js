import { useState } from 'react';
import {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STEP = 256;
const MARGIN = 2 * STEP;

/**
 * Follows a scroller along its 'x' or 'y' `axis`. `offset` is a shared value
 * that moves with it. `from` and `to` enclose the `size` in view with a margin,
 * and change in steps, so that scrolling seldom renders.
 */
export function useScrollWindow(axis, size) {
  const offset = useSharedValue(0);
  const [stepNo, setStepNo] = useState(0);
  const onScroll = useAnimatedScrollHandler(
    ({ contentOffset }) => {
      const reached = Math.floor(contentOffset[axis] / STEP);
      if (reached !== Math.floor(offset.value / STEP)) {
        scheduleOnRN(setStepNo, reached);
      }
      offset.value = contentOffset[axis];
    },
    [axis, offset],
  );

  return {
    offset,
    from: Math.max(0, stepNo * STEP - MARGIN),
    to: (stepNo + 1) * STEP + size + MARGIN,
    scrollProps: { onScroll, scrollEventThrottle: 16 },
  };
}
