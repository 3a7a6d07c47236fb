import { api } from '../api.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { formatMoment } from '../parts/formatMoment.js';
import { withoutRefreshing } from '../view.js';

const ASK_EVERY_MS = 500;

const pause = () => new Promise(resolve => setTimeout(resolve, ASK_EVERY_MS));

async function restore({ name }) {
  await api.post(`backups/${encodeURIComponent(name)}/restore`);
  let status;
  do {
    await pause();
    status = await api.get('backups').catch(() => ({ isRestoring: true }));
  } while (status.isRestoring);
  if (status.restoreProblem) {
    throw new Error(status.restoreProblem);
  }
  location.hash = 'devices';
}

function askToRestore(backup, isReplacing) {
  const moment = formatMoment(backup.madeAt);
  const sentences = [
    `The library, history, profiles, PINs and limits become what they were on ${moment}.`,
    isReplacing && 'What this server holds now is backed up first.',
    'The server stops for a moment, and each phone then waits until you confirm it.',
  ];
  openDialog({
    title: `Restore ${backup.serverName}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Restore backup',
    destructive: isReplacing,
    onConfirm: () => withoutRefreshing(() => restore(backup)),
  });
}

/** `isReplacing` says that the server has a household of its own. */
export const restoreButton = (backup, { look, isReplacing }) =>
  button({
    label: 'Restore',
    about: `${backup.serverName}, ${formatMoment(backup.madeAt)}`,
    look,
    onClick: () => askToRestore(backup, isReplacing),
  });
