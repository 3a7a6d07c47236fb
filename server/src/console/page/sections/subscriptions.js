import { removalQuestion } from '/contract/wording/describeRemoval';
import { ABOUT_TYPE } from '/contract/wording/subscriptionTypes';
import { formatCount, joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { html, when } from '../html.js';
import { destructiveButton, fileButton } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { emblem } from '../parts/icon.js';
import { listPanel } from '../parts/layout.js';
import { loadRemoved, removedList } from '../parts/removedList.js';
import { emptyState, errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { refresh } from '../view.js';

const NO_SUBSCRIPTIONS = {
  iconName: 'feed',
  title: 'No subscriptions yet',
  hint: 'Export an OPML file from your podcast app, and import it here.',
};

const outcomeNote = ({ added, alreadyThere, skipped }) => html`
  <p role="status">
    ${joinFacts(
      `${formatCount(added, 'podcast')} added`,
      alreadyThere > 0 && `${alreadyThere} already here`,
      skipped.length > 0 && `No usable address for ${skipped.join(', ')}`,
    )}
  </p>
`;

function stateOf({ sourceUrl, isRefreshing, error }) {
  if (isRefreshing) {
    return 'Refreshing';
  }
  return error
    ? html`<span class="failed">${error}</span>`
    : html`<span class="one-line">${sourceUrl}</span>`;
}

const askToRemove = ({ id, type, title }) =>
  openDialog({
    ...removalQuestion(title, ABOUT_TYPE[type].name),
    onConfirm: () => api.delete(`subscriptions/${id}`),
  });

const subscriptionRow = subscription => ({
  id: subscription.id,
  leading: emblem(subscription.error ? 'alert' : 'feed'),
  name: subscription.title,
  detail: stateOf(subscription),
  trailing: destructiveButton('Remove', subscription.title, () =>
    askToRemove(subscription),
  ),
});

const subscriptionList = subscriptions =>
  listPanel(
    formatCount(subscriptions.length, 'subscription'),
    subscriptions.map(subscriptionRow),
  );

export function openSubscriptions() {
  let outcome = null;
  const importFile = createTask(async file => {
    outcome = null;
    outcome = await api.post('podcasts/import/file', file);
    await refresh();
  });
  return {
    load: async () => ({
      subscriptions: (await api.get('subscriptions')).items,
      removed: await loadRemoved('subscriptions'),
    }),
    heading: () => ({
      lead: 'Bring your podcasts over from another app. Add single subscriptions on the phone.',
      actions: fileButton({
        label: 'Import an OPML file',
        look: 'filled',
        accept: '.opml,.xml,.txt',
        task: importFile,
      }),
    }),
    draw: ({ subscriptions, removed }) => html`
      ${errorText(importFile.error)} ${when(outcome, outcomeNote)}
      ${subscriptions.length > 0
        ? subscriptionList(subscriptions)
        : emptyState(NO_SUBSCRIPTIONS)}
      ${removedList(removed)}
    `,
  };
}
