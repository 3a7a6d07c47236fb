import { confirmDiscard } from '../components/ui/confirm';
import { useBackButton } from '../hooks/useBackButton';
import { closeSheet } from '../stores/sheets';

/**
 * Returns the function behind the scrim, a drag and Android's Back. It asks
 * first when the sheet holds edits, and tells whether it closed at once.
 */
export function useSheetDismissal({ isOnTop, isDirty }) {
  function dismiss() {
    if (isDirty) {
      confirmDiscard().then(isAgreed => isAgreed && closeSheet());
    } else {
      closeSheet();
    }
    return !isDirty;
  }

  useBackButton(isOnTop, dismiss);
  return dismiss;
}
