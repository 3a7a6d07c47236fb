import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../hooks/useServices';

const SLIDE_MS = 4000;

/** While `isPlaying`, calls `onNext` once the photo at `index` has been ready for a while. */
export function useSlideshow({ isPlaying, index, isReady, onNext }) {
  const { idleLock, platform } = useServices();
  const showNext = useEffectEvent(onNext);

  useEffect(
    () => (isPlaying ? idleLock.hold() : undefined),
    [idleLock, isPlaying],
  );
  useEffect(
    () => (isPlaying ? platform.keepScreenOn() : undefined),
    [isPlaying, platform],
  );

  useEffect(() => {
    if (isPlaying && isReady) {
      const timer = setTimeout(() => showNext(), SLIDE_MS);
      return () => clearTimeout(timer);
    }
  }, [index, isPlaying, isReady]);
}
