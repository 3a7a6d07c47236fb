import { createStore } from '../lib/createStore';

/** The toast on screen, then those that wait their turn. */
export const toastStore = createStore([]);

let lastId = 0;

/**
 * Shows a short message, with an Undo button if `undo` is a function. It
 * replaces a plain toast, but waits for one that still offers Undo. `topic`
 * names what it is about, for `dismissToastsOn`.
 */
export function showToast({ message, undo, topic }) {
  lastId += 1;
  const toast = { id: lastId, message, undo, topic };
  toastStore.set(toasts => [...toasts.filter(other => other.undo), toast]);
}

export function dismissToast(id) {
  toastStore.set(toasts => toasts.filter(toast => toast.id !== id));
}

export function dismissToastsOn(topic) {
  toastStore.set(toasts => toasts.filter(toast => toast.topic !== topic));
}

export function clearToasts() {
  toastStore.set([]);
}
