import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useRefreshOnWake } from './useRefreshOnWake';
import { useServices } from './useServices';

/** Reloads the views under `prefix` when the user comes back to a screen, from another screen or app. */
export function useRefreshOnReturn(prefix) {
  const { views } = useServices();
  const hasBeenSeen = useRef(false);
  useRefreshOnWake(prefix);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenSeen.current) {
        views.invalidate(prefix);
      }
      hasBeenSeen.current = true;
    }, [prefix, views]),
  );
}
