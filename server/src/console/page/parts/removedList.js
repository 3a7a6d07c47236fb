import {
  describeRemoved,
  erasureQuestion,
  REMOVED,
  REMOVED_HINT,
} from '/contract/wording/describeRemoval';
import { api } from '../api.js';
import { html, repeat, when } from '../html.js';
import { refresh } from '../view.js';
import { button } from './controls.js';
import { openDialog } from './dialog.js';
import { emblem } from './icon.js';
import { panel, row } from './layout.js';
import { showToast } from './toast.js';

/** `what` is 'sources' or 'subscriptions'. */
export const loadRemoved = async what =>
  (await api.get(`removed-${what}`)).map(REMOVED[what]);

async function addAgain({ route, name }) {
  try {
    await api.post(`${route}/restore`);
    showToast(`${name} added again`);
    await refresh();
  } catch (error) {
    showToast(error.message);
  }
}

const askToErase = removed =>
  openDialog({
    ...erasureQuestion(removed),
    onConfirm: () => api.delete(removed.route),
  });

function removedRow(removed) {
  const action = (label, look, act) =>
    button({ label, about: removed.name, look, onClick: () => act(removed) });
  return html`
    <li>
      ${row({
        leading: emblem('archive'),
        name: removed.name,
        detail: html`${removed.place}<br />${describeRemoved(removed)}`,
        trailing: html`<div class="actions">
          ${action('Add again', 'plain', addAgain)}
          ${action('Erase', 'plain destructive', askToErase)}
        </div>`,
      })}
    </li>
  `;
}

export const removedList = removed =>
  when(removed.length, () =>
    panel(
      'Removed',
      html`<ul class="divided">
        ${repeat(removed, ({ id }) => id, removedRow)}
        <li><p class="supporting">${REMOVED_HINT}</p></li>
      </ul>`,
    ),
  );
