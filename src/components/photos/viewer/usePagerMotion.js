import { useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timings } from '../../../theme/motion';
import { UNZOOMED } from './photoZoom';

/**
 * The viewer's shared values, which follow `index`:
 * - `page` is where the pager is heading, and `position` where it is. Both count
 *   photos, since points would outgrow a native float in a long list.
 * - `zoom` is the open photo's `{ scale, x, y }`.
 * - `drop` is how far it has been dragged down.
 * - `purpose` is what the running drag does.
 */
export function usePagerMotion(index, frame) {
  const page = useSharedValue(index);
  const position = useSharedValue(index);
  const zoom = useSharedValue(UNZOOMED);
  const drop = useSharedValue(0);
  const purpose = useSharedValue(null);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    const distance = Math.abs(index - page.value);
    if (distance > 0) {
      page.value = index;
      position.value =
        distance === 1 ? withTiming(index, timings.sheetIn) : index;
    }
  }, [index, page, position]);

  useEffect(() => {
    zoom.value = UNZOOMED;
  }, [frame.width, index, zoom]);

  useAnimatedReaction(
    () => zoom.value.scale > 1,
    (isNow, wasBefore) => {
      if (isNow !== wasBefore) {
        scheduleOnRN(setIsZoomed, isNow);
      }
    },
    [zoom],
  );

  const motion = useMemo(
    () => ({ page, position, zoom, drop, purpose }),
    [drop, page, position, purpose, zoom],
  );
  return { motion, isZoomed };
}
