import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';

/** The server's time in milliseconds, renewed `everyMs` while the screen is in front. */
export function useServerNow(everyMs) {
  const { serverNow } = useServices().session;
  const [nowMs, setNowMs] = useState(serverNow);

  useFocusEffect(
    useCallback(() => {
      const tick = () => setNowMs(serverNow());
      const timer = setInterval(tick, everyMs);
      tick();
      return () => clearInterval(timer);
    }, [everyMs, serverNow]),
  );

  return nowMs;
}
