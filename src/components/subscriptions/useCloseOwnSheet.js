import { useState } from 'react';
import { closeSheet, sheetStore, topSheetOf } from '../../stores/sheets';

const topSheetId = () => topSheetOf(sheetStore.get())?.id;

/** Reading a source can outlast its sheet, and must not close whichever is open by then. */
export function useCloseOwnSheet() {
  const [ownId] = useState(topSheetId);
  return () => topSheetId() === ownId && closeSheet();
}
