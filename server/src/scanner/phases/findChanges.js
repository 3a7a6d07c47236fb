import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { folderOf } from '../../core/paths';

const MOST_NAMED_ALIKE = 10;

const topFolderOf = path => folderOf(path).split('/')[0];

/** Thousands of RAW photos would bury the problems that the owner can mend. */
function summarize(unsupported) {
  const groups = groupBy(
    unsupported,
    ({ path, reason }) => `${topFolderOf(path)}/${reason}`,
  );
  return Object.values(groups).flatMap(alike => {
    if (alike.length <= MOST_NAMED_ALIKE) {
      return alike;
    }
    const [{ path, reason }] = alike;
    const more = (alike.length - 1).toLocaleString('en-US');
    const place = topFolderOf(path) ? `in "${topFolderOf(path)}"` : 'beside it';
    return {
      path,
      reason: `${reason} The same goes for ${more} more ${place}.`,
    };
  });
}

async function compareEveryPage(scan, child) {
  const { source, within, changes, progress } = scan;
  const unreadable = [];
  const playlists = [];
  let after = '';
  let page = await child.call('startWalk', { source, within });
  for (;;) {
    const { files, isLast } = page;
    const through = isLast ? null : files.at(-1)?.path;
    unreadable.push(...page.unreadable);
    playlists.push(...page.playlists);
    progress.filesFound += files.length;
    progress.billedRequests = page.billedRequests;
    [page] = await Promise.all([
      !isLast && child.call('continueWalk'),
      (isLast || through) &&
        changes.compare(source.id, files, { after, through, within }),
      changes.noteOnlineOnly(source.id, files),
    ]);
    if (isLast) {
      return { unreadable, playlists };
    }
    after = through ?? after;
  }
}

/**
 * Phase 1. Walks the source and notes each file that is new, changed or gone.
 * It changes no item, so a source that turns out to be offline loses nothing.
 * Resolves to `{ toRead, gone }`.
 */
export async function findChanges(scan) {
  const { source, within, changes, pool, borrower } = scan;
  await changes.clear(source.id);
  const { unreadable, playlists } = await pool.lend(borrower, child =>
    compareEveryPage(scan, child),
  );
  const [unsupported, closed] = partition(unreadable, 'isUnsupported');
  await changes.spare(
    source.id,
    closed.map(({ path }) => path),
  );
  const problems = [...closed, ...summarize(unsupported)];
  await changes.replaceUnreadable(source.id, problems, within);
  await changes.replacePlaylistFiles(source.id, playlists, within);
  return changes.count(source.id);
}
