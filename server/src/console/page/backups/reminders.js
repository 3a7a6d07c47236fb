import { formatCount } from '/contract/wording/formatText';
import { html, when } from '../html.js';
import { formatMoment } from '../parts/formatMoment.js';
import { emblem } from '../parts/icon.js';
import { rowActions, rowCard } from '../parts/layout.js';
import { notice } from '../parts/states.js';
import { restoreButton } from './restore.js';

const card = ({ action, ...content }) =>
  rowCard({ ...content, trailing: rowActions(action) });

const offerCard = backup =>
  card({
    leading: emblem('archive'),
    name: `Bring back ${backup.serverName}?`,
    detail: `This database is empty, but there is a backup from ${formatMoment(
      backup.madeAt,
    )}.`,
    action: restoreButton(backup, { look: 'filled', isReplacing: false }),
  });

const waitingCard = count =>
  card({
    leading: emblem('phone'),
    name: `${formatCount(count, 'phone is', 'phones are')} waiting`,
    detail: 'After a restore, a phone gets nothing until you confirm it.',
    action: html`<a class="button outlined" href="#devices">Review</a>`,
  });

const placeCard = () =>
  card({
    leading: emblem('archive'),
    name: 'Where should backups go?',
    detail: "Until you choose, they are kept on the server's own disk.",
    action: html`<a class="button outlined" href="#backups">Choose</a>`,
  });

/** What the owner has yet to do about backups, above the place that is on show. */
export function backupReminders(data, place) {
  const { offeredBackup, offerProblem, waitingCount, isFolderChosen } = data;
  if (offeredBackup || offerProblem) {
    return [
      when(place.id !== 'backups' && offerProblem, notice),
      when(offeredBackup, offerCard),
    ];
  }
  return [
    when(place.id !== 'devices' && waitingCount, waitingCard),
    // A household that began on a phone lands here, and never sees the setup.
    when(place.id === 'folders' && !isFolderChosen, placeCard),
  ];
}
