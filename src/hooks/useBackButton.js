import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** While `isActive`, Android's Back calls `onBack` and does nothing else. */
export function useBackButton(isActive, onBack) {
  const { onBackButton } = useServices().platform;
  // Back goes to the newest listener, so this one must not renew each render.
  const goBack = useEffectEvent(onBack);
  useEffect(
    () => (isActive ? onBackButton(() => goBack()) : undefined),
    [isActive, onBackButton],
  );
}
