import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from './useServices';

/**
 * Keeps reloading the views under `prefix` while it `isWanted` and the screen is
 * in front. Each pause starts at the last answer, so a slow one is not cut off.
 */
export function useRefreshEvery(everyMs, { prefix, isWanted = true } = {}) {
  const { views } = useServices();
  const isOn = useIsFocused() && isWanted;

  useEffect(() => {
    let isStopped = !isOn;
    let timer;
    function refreshLater() {
      if (!isStopped) {
        timer = setTimeout(
          () => views.invalidate(prefix).then(refreshLater),
          everyMs,
        );
      }
    }
    refreshLater();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [everyMs, isOn, prefix, views]);
}
