import { formatBytes } from '/app/utils/formatBytes';
import { api } from '../api.js';
import { html, repeat, when } from '../html.js';
import { button } from '../parts/controls.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { pageHeading, panel, row } from '../parts/layout.js';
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

const SAME_DISK =
  'This is the disk that the server itself is on. Download a backup to another one, or set PORCHLIGHT_BACKUP_DIR to a folder there.';

const backupRow = ({ name, madeAt, sizeBytes }) => html`
  <li>
    ${row({
      leading: emblem('archive'),
      name: formatMoment(madeAt),
      detail: formatBytes(sizeBytes),
      trailing: html`<a
        class="button plain"
        href=${withSecret(`/api/backups/${name}`)}
        download
        aria-label="Download: ${formatMoment(madeAt)}"
        >Download</a
      >`,
    })}
  </li>
`;

const backupList = backups =>
  panel(
    'Kept backups',
    html`<ul class="divided">
      ${repeat(backups, ({ name }) => name, backupRow)}
    </ul>`,
  );

const about = ({ folder, isOnDataDisk }) => html`
  <ul class="divided">
    <li>
      ${row({
        leading: emblem('folder'),
        name: folder,
        detail: isOnDataDisk ? SAME_DISK : 'Backups are saved in this folder.',
      })}
    </li>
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
        name: 'To restore one',
        detail:
          'Stop the server, set DATABASE_URL to an empty database, and run: npm run restore -- FILE',
      })}
    </li>
  </ul>
`;

function open() {
  const backingUp = createTask(async () => {
    await api.post('backups');
    await refresh();
    showToast('Backup saved');
  });
  return {
    load: () => api.get('backups'),
    draw: ({ server, backups, problem, isUnderWay, ...place }) => html`
      ${pageHeading({
        overline: server.name,
        title: 'Backups',
        lead:
          backups.length > 0 &&
          `Last backup: ${formatMoment(
            backups[0].madeAt,
          )}. One is made on each day that the server runs.`,
        actions: button({
          label: 'Back up now',
          look: 'filled',
          isBusy: isUnderWay || backingUp.isBusy,
          onClick: backingUp.run,
        }),
      })}
      ${when(problem ?? backingUp.error, notice)}
      ${backups.length > 0 ? backupList(backups) : emptyState(NO_BACKUPS)}
      ${panel('Good to know', about(place))}
    `,
  };
}

export const backupsSection = {
  id: 'backups',
  title: 'Backups',
  icon: 'archive',
  open,
};
