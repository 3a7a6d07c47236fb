import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { indexOfKey } from '../../playback/audio/queue';
import { timings } from '../../theme/motion';
import { BLACK, withOpacity } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';

const MAX_SIZE = 476;
const SIDE_ROOM = 72;
const SWIPE_START_DISTANCE = 12;
const SWIPE_DISTANCE = 64;
const GLIDE_DISTANCE = 96;
const GLIDE = { ...timings.select, duration: 560 };

/** Each new track's cover glides in from the side that it was queued on. */
function useGlide(shift) {
  const { music } = useServices();
  const currentKey = useMusic(now => now.currentKey);
  const shownKey = useRef(currentKey);

  useEffect(() => {
    if (shownKey.current !== currentKey) {
      const queue = music.state.get();
      const isBack =
        indexOfKey(queue, currentKey) < indexOfKey(queue, shownKey.current);
      shownKey.current = currentKey;
      shift.value = withSequence(
        withTiming(isBack ? -GLIDE_DISTANCE : GLIDE_DISTANCE, { duration: 0 }),
        withTiming(0, GLIDE),
      );
    }
  }, [currentKey, music, shift]);
}

function useSwipe(shift) {
  const { music } = useServices();

  function turnBy(step) {
    const entry = music.neighbour(step);
    if (entry) {
      music.jumpTo(entry.key);
    }
  }

  return Gesture.Pan()
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      shift.value = translationX / 2;
    })
    .onEnd(({ translationX }) => {
      'worklet';
      shift.value = withTiming(0);
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(turnBy, translationX < 0 ? 1 : -1);
      }
    });
}

/** The artwork, as large as its parent allows. A swipe changes track. */
export function Cover({ item }) {
  const [room, setRoom] = useState(null);
  const shift = useSharedValue(0);
  const swipe = useSwipe(shift);
  useGlide(shift);
  const gliding = useAnimatedStyle(
    () => ({
      opacity: 1 - Math.abs(shift.value) / (GLIDE_DISTANCE * 1.5),
      transform: [{ translateX: shift.value }],
    }),
    [shift],
  );
  const size =
    room &&
    Math.min(room.width - SIDE_ROOM, room.height - space.huge, MAX_SIZE);

  return (
    <GestureDetector gesture={swipe}>
      <View
        onLayout={event => setRoom(event.nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, styles.room]}
      >
        {size > 0 && (
          <Animated.View style={[styles.lifted, gliding]}>
            <Artwork
              item={item}
              width={Math.floor(size)}
              radius={radius.cover}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'center' },
  lifted: {
    borderRadius: radius.cover,
    boxShadow: `0 10px 28px ${withOpacity(BLACK, 0.3)}`,
  },
});
