import { formatBytes } from '/contract/wording/formatBytes';
import { joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { createBackupPlaces } from '../backups/places.js';
import { restoreButton } from '../backups/restore.js';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { listPanel, rowActions } from '../parts/layout.js';
import { emptyState, notice } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { withSecret } from '../secret.js';
import { showChange } from '../view.js';

const NO_BACKUPS = {
  iconName: 'archive',
  title: 'No backups yet',
  hint: 'One is made on each day that the server runs. You can also make one now.',
};

const downloadLink = ({ name, madeAt }) => html`<a
  class="button plain"
  href=${withSecret(`/api/backups/${encodeURIComponent(name)}`)}
  download
  aria-label="Download: ${formatMoment(madeAt)}"
  >Download</a
>`;

const backupRow = (backup, isReplacing) => ({
  id: backup.name,
  leading: emblem('archive'),
  name: formatMoment(backup.madeAt),
  detail: joinFacts(
    backup.serverName ?? "Can't be read",
    formatBytes(backup.sizeBytes),
  ),
  trailing: rowActions(
    downloadLink(backup),
    when(backup.serverName, () =>
      restoreButton(backup, { look: 'outlined', isReplacing }),
    ),
  ),
});

function backupLists({ server, backups, otherBackups, hasHousehold }) {
  const own = backups.map(backup => ({ ...backup, serverName: server.name }));
  const rowOf = backup => backupRow(backup, hasHousehold);
  return own.length + otherBackups.length > 0
    ? [
        listPanel('Kept backups', own.map(rowOf)),
        listPanel('Other backups found here', otherBackups.map(rowOf)),
      ]
    : emptyState(NO_BACKUPS);
}

const GOOD_TO_KNOW = listPanel('Good to know', [
  {
    leading: emblem('lock'),
    name: 'Keep them private',
    detail:
      "A backup holds everyone's history, the server's key and your subscriptions' passwords, but no media.",
  },
  {
    leading: emblem('server'),
    name: 'On a new computer',
    detail:
      'Choose the folder that holds your backups, and they are listed here to restore. Always bring the newest, which holds any imported pictures.',
  },
]);

function describeLatest({ madeAt }) {
  const moment = formatMoment(madeAt);
  return `Last backup: ${moment}. One is made on each day that the server runs.`;
}

export function openBackups() {
  const drawPlaces = createBackupPlaces();
  const backingUp = createTask(() =>
    showChange(api.post('backups'), 'Backup saved'),
  );
  return {
    load: () => api.get('backups'),
    heading: data => ({
      lead: when(data.backups[0], describeLatest),
      actions:
        !data.offeredBackup &&
        button({
          label: 'Back up now',
          look: 'filled',
          isBusy: data.isUnderWay || backingUp.isBusy,
          onClick: backingUp.run,
        }),
    }),
    draw: data => html`
      ${when(data.problem ?? backingUp.error ?? data.restoreProblem, notice)}
      ${backupLists(data)} ${drawPlaces(data)} ${GOOD_TO_KNOW}
    `,
  };
}
