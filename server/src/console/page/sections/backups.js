import { formatBytes } from '/contract/wording/formatBytes';
import { joinFacts } from '/contract/wording/formatText';
import { api } from '../api.js';
import { createBackupPlaces } from '../backups/places.js';
import { restoreButton } from '../backups/restore.js';
import { html, repeat, when } from '../html.js';
import { button } from '../parts/controls.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { pageHeading, panel, row, rowActions } from '../parts/layout.js';
import { emptyState, notice } from '../parts/states.js';
import { createTask } from '../parts/task.js';
import { showToast } from '../parts/toast.js';
import { withSecret } from '../secret.js';
import { refresh } from '../view.js';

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

const backupRow = (backup, isReplacing) => html`
  <li>
    ${row({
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
    })}
  </li>
`;

const backupList = (title, backups, isReplacing) =>
  when(backups.length, () =>
    panel(
      title,
      html`<ul class="divided">
        ${repeat(
          backups,
          backup => backup.name,
          backup => backupRow(backup, isReplacing),
        )}
      </ul>`,
    ),
  );

function backupLists({ server, backups, otherBackups, hasHousehold }) {
  const own = backups.map(backup => ({ ...backup, serverName: server.name }));
  return own.length + otherBackups.length > 0
    ? [
        backupList('Kept backups', own, hasHousehold),
        backupList('Other backups found here', otherBackups, hasHousehold),
      ]
    : emptyState(NO_BACKUPS);
}

const ABOUT = html`
  <ul class="divided">
    <li>
      ${row({
        leading: emblem('lock'),
        name: 'Keep them private',
        detail:
          "A backup holds everyone's history, the server's key and your subscriptions' passwords, but no media.",
      })}
    </li>
    <li>
      ${row({
        leading: emblem('server'),
        name: 'On a new computer',
        detail:
          'Choose the folder that holds your backups, and they are listed here to restore.',
      })}
    </li>
  </ul>
`;

function open() {
  const drawPlaces = createBackupPlaces();
  const backingUp = createTask(async () => {
    await api.post('backups');
    await refresh();
    showToast('Backup saved');
  });
  return {
    load: () => api.get('backups'),
    draw: data => html`
      ${pageHeading({
        overline: data.server.name,
        title: 'Backups',
        lead:
          data.backups.length > 0 &&
          `Last backup: ${formatMoment(
            data.backups[0].madeAt,
          )}. One is made on each day that the server runs.`,
        actions:
          !data.offeredBackup &&
          button({
            label: 'Back up now',
            look: 'filled',
            isBusy: data.isUnderWay || backingUp.isBusy,
            onClick: backingUp.run,
          }),
      })}
      ${when(data.problem ?? backingUp.error ?? data.restoreProblem, notice)}
      ${backupLists(data)} ${drawPlaces(data)} ${panel('Good to know', ABOUT)}
    `,
  };
}

export const backupsSection = {
  id: 'backups',
  title: 'Backups',
  icon: 'archive',
  open,
};
