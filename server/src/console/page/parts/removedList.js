import {
  describeRemoved,
  erasureQuestion,
  REMOVED,
  REMOVED_HINT,
} from '/contract/wording/describeRemoval';
import { api } from '../api.js';
import { html } from '../html.js';
import { showChange } from '../view.js';
import { destructiveButton, plainButton } from './controls.js';
import { openDialog } from './dialog.js';
import { emblem } from './icon.js';
import { listPanel, rowActions } from './layout.js';
import { showFailure } from './toast.js';

/** `what` is 'sources' or 'subscriptions'. */
export const loadRemoved = async what =>
  (await api.get(`removed-${what}`)).map(REMOVED[what]);

const addAgain = ({ route, name }) =>
  showChange(api.post(`${route}/restore`), `${name} added again`).catch(
    showFailure,
  );

const askToErase = removed =>
  openDialog({
    ...erasureQuestion(removed),
    onConfirm: () => api.delete(removed.route),
  });

const removedRow = removed => ({
  id: removed.id,
  leading: emblem('archive'),
  name: removed.name,
  detail: html`${removed.place}<br />${describeRemoved(removed)}`,
  trailing: rowActions(
    plainButton('Add again', removed.name, () => addAgain(removed)),
    destructiveButton('Erase', removed.name, () => askToErase(removed)),
  ),
});

export const removedList = removed =>
  listPanel('Removed', removed.map(removedRow), REMOVED_HINT);
