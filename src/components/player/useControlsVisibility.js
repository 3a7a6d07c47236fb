import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { isOnTelevision } from '../../playback/video/playerState';
import { sheetStore } from '../../stores/sheets';

const FADE_AFTER_MS = 3000;

const isAtRest = ({ isPaused, phase }) => isPaused || phase === 'ended';

/**
 * Whether the controls show. While a video plays, they fade three seconds after
 * the last touch. They never fade with a screen reader on, or while the video
 * is on a television.
 */
export function useControlsVisibility({ state, playhead }) {
  const hasScreenReader = useStore(useServices().platform.screenReader);
  const isPinned = useStore(state, isOnTelevision) || hasScreenReader;
  const isResting = useStore(state, isAtRest);
  const hasStarted = useStore(state, now => now.hasStarted || now.isPrepared);
  const isScrubbing = useStore(playhead, ({ scrubSec }) => scrubSec !== null);
  const hasSheet = useStore(sheetStore, sheets => sheets.length > 0);
  const [isWanted, setIsWanted] = useState(true);
  const [touchCount, setTouchCount] = useState(0);
  const mayFade = hasStarted && !isResting && !isScrubbing && !hasSheet;

  useEffect(() => {
    if (!mayFade) {
      setIsWanted(true);
    }
  }, [mayFade]);

  useEffect(() => {
    const timer =
      isWanted && mayFade && setTimeout(setIsWanted, FADE_AFTER_MS, false);
    return () => clearTimeout(timer);
  }, [isWanted, mayFade, touchCount]);

  return {
    isShown: isWanted || isPinned,
    isScrubbing,
    toggle: useCallback(() => setIsWanted(was => !was), []),
    noteTouch: () => setTouchCount(count => count + 1),
  };
}
