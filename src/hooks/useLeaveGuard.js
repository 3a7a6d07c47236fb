import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../overlays/confirm';

/** Asks before a screen with unsaved edits is left, by any button or swipe. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
