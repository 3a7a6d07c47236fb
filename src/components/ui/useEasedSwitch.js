import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { timings } from '../../theme/motion';

/** A shared value that eases between 0 and 1 whenever `isOn` changes. */
export function useEasedSwitch(isOn, timing = timings.select) {
  const amount = useSharedValue(isOn ? 1 : 0);
  useEffect(() => {
    amount.value = withTiming(isOn ? 1 : 0, timing);
  }, [amount, isOn, timing]);
  return amount;
}
