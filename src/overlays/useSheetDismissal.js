import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { confirmDiscard } from './confirm';
import { closeSheet } from './sheets';

/**
 * Returns the function behind the scrim, a drag and Android's Back. It asks
 * first when the sheet holds edits, and tells whether it closed at once.
 */
export function useSheetDismissal({ isOnTop, isDirty }) {
  const dismiss = useCallback(() => {
    if (isDirty) {
      confirmDiscard().then(isAgreed => isAgreed && closeSheet());
    } else {
      closeSheet();
    }
    return !isDirty;
  }, [isDirty]);

  useEffect(() => {
    if (!isOnTop) {
      return undefined;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [dismiss, isOnTop]);

  return dismiss;
}
