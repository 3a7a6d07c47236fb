import { nameImport, takeBackQuestion } from '/contract/wording/describeImport';
import { api } from '../api.js';
import { closeDialogs, openDialog } from '../parts/dialog.js';
import { showFailure } from '../parts/toast.js';
import { refresh, showChange } from '../view.js';

export const cardIdOf = ({ id }) => `import-${id}`;

/** The button that was pressed goes as the import moves on, so its card takes the focus. */
async function showImport(request) {
  const found = await request;
  await refresh();
  const card = document.getElementById(cardIdOf(found));
  if (card) {
    closeDialogs();
    card.focus();
  }
}

export const readFolder = ({ path }) =>
  showImport(api.post('imports', { path }));

export const runImport = ({ id }, choices = {}) =>
  showImport(api.post(`imports/${id}/run`, choices));

export const setRepeats = ({ id }, repeatsDaily) =>
  api.patch(`imports/${id}`, { repeatsDaily }).then(refresh, showFailure);

/** This can take long, so nothing waits for it, and the card shows its progress. */
function remove({ id }, message) {
  closeDialogs();
  document.querySelector('main').focus({ preventScroll: true });
  showChange(api.delete(`imports/${id}`), message).catch(showFailure);
}

export const discard = found => remove(found, 'Import discarded');

export const askToTakeBack = found =>
  openDialog({
    ...takeBackQuestion(found),
    onConfirm: () => remove(found, `${nameImport(found)} import taken back`),
  });
