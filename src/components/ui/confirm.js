import { closeSheet, openSheet } from '../../stores/sheets';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks `{ title, message, confirmLabel, cancelLabel?, destructive? }` over any
 * open sheet, and resolves to whether the user agreed.
 */
export function confirm(question) {
  return new Promise(resolve => {
    let isAgreed = false;
    function onConfirm() {
      isAgreed = true;
      closeSheet();
    }
    openSheet(
      ConfirmSheet,
      { ...question, onConfirm },
      { stacked: true, onClose: () => resolve(isAgreed) },
    );
  });
}

export function confirmDiscard() {
  return confirm({
    title: 'Discard your changes?',
    message: "What you changed here hasn't been saved.",
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
