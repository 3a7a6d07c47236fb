import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive`, Android's Back calls `onBack` and does nothing else. */
export function useBackButton(isActive, onBack) {
  // Back goes to the newest listener, so this one must not renew each render.
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
