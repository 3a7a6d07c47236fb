import { formatCount } from '../../../contract/wording/formatText';
import { sizeOf } from '../../lib/describeDownload';

function listLosses({ downloads, progressCount, favoriteCount }) {
  const losses = [
    downloads.length > 0 &&
      `${formatCount(downloads.length, 'download')} (${sizeOf(downloads)})`,
    progressCount > 0 &&
      `unsent progress in ${formatCount(progressCount, 'title')}`,
    favoriteCount > 0 && formatCount(favoriteCount, 'unsent favorite'),
  ].filter(Boolean);
  const last = losses.pop() ?? 'the stored lists, searches and music queues';
  return losses.length > 0 ? `${losses.join(', ')} and ${last}` : last;
}

/** What to ask before a phone that holds `things` of the server `oldName` joins `newName`. */
export function discardQuestion({ oldName, newName, things }) {
  const difference =
    newName === oldName
      ? `This ${newName} is a new server with the same name.`
      : `${newName} is another server.`;
  return {
    title: `Delete what this phone holds from ${oldName}?`,
    message: [
      `${difference} Connecting to it deletes ${listLosses(things)}.`,
      `If ${oldName} has lost its data, restore a backup on its console first. Then connect, and this phone keeps everything.`,
    ].join('\n\n'),
    confirmLabel: 'Delete and connect',
    cancelLabel: 'Keep everything',
    destructive: true,
  };
}
