import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useServices';

// A jump redraws the whole list, so a notch that the finger only passes makes none.
const FINGER_REST_MS = 90;

/**
 * Follows a finger along a scrubber, whose notches are its letters or months by
 * index. A gesture calls `hold(notch)` and `release()`. The phone ticks at each
 * notch, and `onJump(notch)` is called when the finger rests or lifts.
 * `heldNotch` is null while no finger is down.
 */
export function useHeldNotch(onJump) {
  const { haptics } = useServices().platform;
  const [finger, setFinger] = useState({ notch: null, isDown: false });
  const jump = useEffectEvent(onJump);

  useEffect(() => {
    const { notch, isDown } = finger;
    if (notch === null) {
      return undefined;
    }
    if (isDown) {
      haptics.select();
    }
    const timer = setTimeout(() => jump(notch), isDown ? FINGER_REST_MS : 0);
    return () => clearTimeout(timer);
  }, [finger, haptics]);

  const hold = useCallback(notch => {
    setFinger(now =>
      now.isDown && now.notch === notch ? now : { notch, isDown: true },
    );
  }, []);
  const release = useCallback(() => {
    setFinger(now => (now.isDown ? { ...now, isDown: false } : now));
  }, []);

  return { heldNotch: finger.isDown ? finger.notch : null, hold, release };
}
