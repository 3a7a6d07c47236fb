import { dismissToast, showToast, toastStore } from './toasts';

let last = { list: null };

/**
 * Offers to undo taking `title` out of a `list`. Removals in a row share one
 * toast, whose Undo takes them back last first, so each finds its old place.
 */
export function showRemovalToast({ list, title, undo }) {
  const earlier =
    last.list === list &&
    toastStore.get().find(toast => toast.undo === last.undoAll);
  const undos = earlier ? [undo, ...last.undos] : [undo];
  last = { list, undos, undoAll: () => undos.forEach(each => each()) };
  if (earlier) {
    dismissToast(earlier.id);
  }
  showToast({
    message: earlier ? `Removed ${undos.length} items` : `Removed ${title}`,
    undo: last.undoAll,
  });
}
