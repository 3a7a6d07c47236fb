import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/** Reloads the views under `prefix` when the app comes back to the front on this screen. */
export function useRefreshOnWake(prefix) {
  const { views } = useServices();

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          views.invalidate(prefix);
        }
      });
      return () => subscription.remove();
    }, [prefix, views]),
  );
}
