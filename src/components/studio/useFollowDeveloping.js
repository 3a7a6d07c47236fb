import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';

const EVERY_MS = 2000;

/** Keeps reloading the view under `key` while it shows a proxy that is on its way. */
export function useFollowDeveloping(key, isUnderWay) {
  const { views } = useServices();
  const isFollowing = useIsFocused() && isUnderWay;

  useEffect(() => {
    const timer =
      isFollowing && setInterval(() => views.invalidate(key), EVERY_MS);
    return () => clearInterval(timer);
  }, [isFollowing, key, views]);
}
