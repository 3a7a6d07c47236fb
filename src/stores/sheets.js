import { Keyboard } from 'react-native';
import { createStore } from '../utils/createStore';
import { pauseTaps } from './tapPause';
import { makeToastsGiveWay } from './toasts';

/** The sheets on screen, lowest first, with those still sliding out. */
export const sheetStore = createStore([]);

let lastId = 0;

export function topSheetOf(sheets) {
  return sheets.filter(sheet => !sheet.isClosing).pop();
}

/** Closes the sheet on top. */
export function closeSheet() {
  const top = topSheetOf(sheetStore.get());
  if (top) {
    pauseTaps();
    Keyboard.dismiss();
    sheetStore.set(sheets =>
      sheets.map(sheet =>
        sheet === top ? { ...sheet, isClosing: true } : sheet,
      ),
    );
    top.onClose?.();
  }
}

export function closeAllSheets() {
  while (topSheetOf(sheetStore.get())) {
    closeSheet();
  }
}

/**
 * Shows `<Component {...props} />` as a sheet, in place of any that is open.
 * Options: `stacked` keeps the open one beneath it, `overMedia` gives it the
 * dark colours of a player, `tall` gives it the whole height, and `onClose` runs
 * however it closes.
 */
export function openSheet(
  Component,
  props = {},
  { stacked = false, overMedia = false, tall = false, onClose } = {},
) {
  if (stacked) {
    pauseTaps();
  } else {
    closeAllSheets();
  }
  Keyboard.dismiss();
  makeToastsGiveWay();
  lastId += 1;
  const sheet = {
    id: lastId,
    Component,
    props,
    overMedia,
    tall,
    onClose,
    isClosing: false,
  };
  sheetStore.set(sheets => [...sheets, sheet]);
}

/** Forgets a sheet that has slid out. */
export function removeSheet(id) {
  sheetStore.set(sheets => sheets.filter(sheet => sheet.id !== id));
}

/** Takes every sheet away at once. */
export function clearSheets() {
  closeAllSheets();
  sheetStore.set([]);
}
