import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { timings } from '../../theme/motion';

/** An animated style whose opacity pulses, but only while it can be seen. */
export function usePulse({ faintest = 0.55, delayMs = 0 } = {}) {
  const screen = useContext(NavigationContext);
  const level = useSharedValue(faintest);

  useEffect(() => {
    function followVisibility() {
      cancelAnimation(level);
      if (
        AppState.currentState !== 'background' &&
        (screen?.isFocused() ?? true)
      ) {
        level.value = faintest;
        level.value = withDelay(
          delayMs,
          withRepeat(withTiming(1, timings.pulse), -1, true),
        );
      }
    }

    followVisibility();
    const appState = AppState.addEventListener('change', followVisibility);
    const stopOnFocus = screen?.addListener('focus', followVisibility);
    const stopOnBlur = screen?.addListener('blur', followVisibility);
    return () => {
      appState.remove();
      stopOnFocus?.();
      stopOnBlur?.();
      cancelAnimation(level);
    };
  }, [delayMs, faintest, level, screen]);

  return useAnimatedStyle(() => ({ opacity: level.value }), [level]);
}
