import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SKIP_SEC } from '../../playback/video/createControls';
import { springs } from '../../theme/motion';

const DOUBLE_TAP_MS = 250;
const SIDE_SHARE = 0.4;
const DRAG_SLOP = 20;
const SCRUB_SEC_PER_SCREEN = 180;
const CLOSE_DISTANCE = 110;
const CLOSE_SPEED = 900;

const tap = () => Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP);
const drag = () => Gesture.Pan().runOnJS(true).maxPointers(1);

const doubleTapToSkip = (width, onSkip) =>
  tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .onStart(({ x }) => {
      if (x < width * SIDE_SHARE) {
        onSkip(-SKIP_SEC);
      } else if (x > width * (1 - SIDE_SHARE)) {
        onSkip(SKIP_SEC);
      }
    });

const dragToScrub = (width, { state, playhead, scrubTo, endScrub }) =>
  drag()
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onChange(({ changeX }) => {
      const { positionSec, scrubSec } = playhead.get();
      const spanSec = Math.min(
        SCRUB_SEC_PER_SCREEN,
        state.get().stream?.durationSec,
      );
      scrubTo((scrubSec ?? positionSec) + (changeX / width) * spanSec);
    })
    .onEnd((_, isComplete) => endScrub({ isCancelled: !isComplete }));

const dragToClose = (drop, onClose) =>
  drag()
    .activeOffsetY(DRAG_SLOP)
    .failOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationY }) => {
      drop.value = Math.max(0, translationY);
    })
    .onEnd(({ translationY, velocityY }, isComplete) => {
      if (
        isComplete &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_SPEED)
      ) {
        onClose();
      } else {
        drop.value = withSpring(0, springs.layer);
      }
    });

const pinchToFit = ({ setFit }) =>
  Gesture.Pinch()
    .runOnJS(true)
    .onEnd(({ scale }) => setFit(scale > 1 ? 'cover' : 'contain'));

/** The gestures on the picture, and the style by which it follows a downward drag. */
export function usePictureGestures({
  player,
  canSeek,
  onTap,
  onSkip,
  onClose,
}) {
  const { width } = useWindowDimensions();
  const drop = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Race(
        pinchToFit(player),
        dragToScrub(width, player).enabled(canSeek),
        dragToClose(drop, onClose),
        Gesture.Exclusive(
          doubleTapToSkip(width, onSkip).enabled(canSeek),
          tap().withTestId('tap').onStart(onTap),
        ),
      ),
    [canSeek, drop, onClose, onSkip, onTap, player, width],
  );
  const dropStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: drop.value }] }),
    [drop],
  );

  return { gesture, dropStyle };
}
