import { Gesture } from 'react-native-gesture-handler';
import { withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { springs, timings } from '../../../theme/motion';
import {
  keepInFrame,
  pageAfterSwipe,
  zoomAbout,
  zoomAtRest,
} from './photoZoom';

// Every callback here is a worklet. Each copies what it names to the UI thread,
// so it names only shared values, plain data, other worklets, and functions
// that it hands to scheduleOnRN.

const DOUBLE_TAP_MS = 250;
const DOUBLE_TAP_SCALE = 2;
const TAP_SLOP = 20;
const DIRECTION_SLOP = 4;
const RESISTANCE_PAST_END = 0.3;
const CLOSE_DISTANCE = 110;
const CLOSE_SPEED = 900;

function purposeOf({ translationX, translationY, numberOfPointers }, scale) {
  'worklet';
  if (scale > 1 || numberOfPointers > 1) {
    return 'look';
  }
  if (Math.hypot(translationX, translationY) < DIRECTION_SLOP) {
    return null;
  }
  return Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'close';
}

function letZoomRest(zoom, speeds, sizes) {
  'worklet';
  zoom.value = withTiming(
    zoomAtRest(zoom.value, speeds, sizes),
    timings.sheetIn,
  );
}

/**
 * A drag pans a zoomed photo, turns the page or closes the viewer. It does only
 * one of these until the finger lifts.
 */
function drag(motion, { sizes, total, onPage, onClose }) {
  const { page, position, zoom, drop, purpose } = motion;
  return Gesture.Pan()
    .averageTouches(true)
    .onChange(event => {
      'worklet';
      const { scale, x, y } = zoom.value;
      purpose.value = purpose.value ?? purposeOf(event, scale);
      if (purpose.value === 'look') {
        const moved = { scale, x: x + event.changeX, y: y + event.changeY };
        zoom.value = keepInFrame(moved, sizes);
      } else if (purpose.value === 'page') {
        const isPastEnd = position.value < 0 || position.value > total - 1;
        const pull = isPastEnd ? RESISTANCE_PAST_END : 1;
        position.value -= (event.changeX * pull) / sizes.frame.width;
      } else if (purpose.value === 'close') {
        drop.value = Math.max(0, event.translationY);
      }
    })
    .onEnd(({ translationX, velocityX, velocityY }, isComplete) => {
      'worklet';
      const endedAs = isComplete ? purpose.value : null;
      if (
        endedAs === 'close' &&
        (drop.value > CLOSE_DISTANCE || velocityY > CLOSE_SPEED)
      ) {
        scheduleOnRN(onClose);
        return;
      }
      if (endedAs === 'look') {
        letZoomRest(zoom, { velocityX, velocityY }, sizes);
      } else if (endedAs === 'page') {
        const draggedTo = page.value - translationX / sizes.frame.width;
        page.value = pageAfterSwipe({
          page: page.value,
          position: draggedTo,
          velocityX,
          total,
        });
        scheduleOnRN(onPage, page.value);
      }
      position.value = withTiming(page.value, timings.sheetIn);
      drop.value = withSpring(0, springs.layer);
    })
    .onFinalize(() => {
      'worklet';
      purpose.value = null;
    });
}

function pinch({ zoom, purpose }, { sizes }) {
  return Gesture.Pinch()
    .onChange(({ scaleChange, focalX: x, focalY: y }) => {
      'worklet';
      if (purpose.value === null || purpose.value === 'look') {
        const wanted = zoom.value.scale * scaleChange;
        zoom.value = zoomAbout(zoom.value, wanted, { x, y }, sizes);
      }
    })
    .onEnd(() => {
      'worklet';
      letZoomRest(zoom, {}, sizes);
    });
}

function doubleTap({ zoom }, { sizes }) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      'worklet';
      const wanted = zoom.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.value = withTiming(
        zoomAbout(zoom.value, wanted, { x, y }, sizes),
        timings.select,
      );
    });
}

function tap({ onTap }) {
  return Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(() => {
      'worklet';
      scheduleOnRN(onTap);
    });
}

/** All that fingers do to the viewer's `motion`; see `usePagerMotion`. */
export const viewerGestures = (motion, options) =>
  Gesture.Race(
    Gesture.Simultaneous(
      drag(motion, options),
      pinch(motion, options).enabled(options.canZoom),
    ),
    Gesture.Exclusive(
      doubleTap(motion, options).enabled(options.canZoom),
      tap(options),
    ),
  );
