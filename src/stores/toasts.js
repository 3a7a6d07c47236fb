import { createStore } from '../utils/createStore';

/** The toast on screen, then those that wait their turn. */
export const toastStore = createStore([]);

let lastId = 0;

/**
 * Shows a short message, with an Undo button if `undo` is a function. It
 * replaces a plain toast, but waits for one that still offers Undo. A toast
 * that `givesWay` is dismissed by the next toast or sheet even so. Use that
 * where tapping the same button again also undoes.
 */
export function showToast({ message, undo, givesWay = false }) {
  lastId += 1;
  const toast = { id: lastId, message, undo, givesWay };
  toastStore.set(toasts => [
    ...toasts.filter(other => other.undo && !other.givesWay),
    toast,
  ]);
}

export function dismissToast(id) {
  toastStore.set(toasts => toasts.filter(toast => toast.id !== id));
}

export function makeToastsGiveWay() {
  toastStore.set(toasts => toasts.filter(toast => !toast.givesWay));
}

export function clearToasts() {
  toastStore.set([]);
}
