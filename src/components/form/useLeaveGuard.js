import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { confirmDiscard } from '../ui/confirm';

/** Asks before a screen with unsaved edits is left, by any button or swipe. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setAttempt(data));

  // An attempt to leave is handled one render later, because a quick save can
  // leave the screen before `isDirty` has cleared.
  const judge = useEffectEvent(async ({ action }) => {
    if (!isDirty || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });
  useEffect(() => {
    if (attempt) {
      judge(attempt);
    }
  }, [attempt]);
}
