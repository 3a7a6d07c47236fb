import { useState } from 'react';
import { closeSheet, sheetStore, topSheetOf } from '../../stores/sheets';

const topSheetId = () => topSheetOf(sheetStore.get())?.id;

/**
 * Returns a function that closes the caller's sheet, if it is still open.
 * Adding a subscription is slow, and another sheet may be open by the time that
 * it ends.
 */
export function useCloseOwnSheet() {
  const [ownId] = useState(topSheetId);
  return () => topSheetId() === ownId && closeSheet();
}
