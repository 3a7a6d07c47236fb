import { Readable } from 'node:stream';
import groupBy from 'lodash/groupBy';
import { folderOf, topNameOf } from '../../core/paths';

const MOST_NAMED_ALIKE = 10;

const topFolderOf = path => topNameOf(folderOf(path));

/** Reports many files with one reason as one problem, or they would bury the others. */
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

async function* walk(child, { source, within }) {
  await child.call('startWalk', { source, within });
  let page;
  do {
    page = await child.call('nextPage');
    yield page;
  } while (!page.isLast);
}

/** Resolves to all that the walk found besides media files. */
async function compareEveryPage(scan, child) {
  const { source, within, changes, progress } = scan;
  const others = { playlists: [], unreadable: [], unsupported: [] };
  let after = '';
  // As a stream, the walk lists its next page while this one is compared.
  for await (const { files, ...page } of Readable.from(walk(child, scan))) {
    others.playlists.push(...page.playlists);
    others.unreadable.push(...page.unreadable);
    others.unsupported.push(...page.unsupported);
    progress.filesFound += files.length;
    progress.billedRequests = page.billedRequests;
    const through = page.isLast ? null : files.at(-1)?.path ?? after;
    await changes.compare(source.id, files, { after, through, within });
    await changes.noteOnlineOnly(source.id, files);
    after = through;
  }
  return others;
}

/**
 * Phase 1. Walks the source and notes each file that is new, changed or gone.
 * It changes no item, so a source that turns out to be offline loses nothing.
 * Resolves to `{ toRead, gone }`.
 */
export async function findChanges(scan) {
  const { source, within, changes, pool, signal } = scan;
  await changes.clear(source.id);
  const { playlists, unreadable, unsupported } = await pool.lend(
    { borrower: source.id, signal },
    child => compareEveryPage(scan, child),
  );
  const unreadablePaths = unreadable.map(({ path }) => path);
  await changes.keepFilesIn(source.id, unreadablePaths);
  const problems = [...unreadable, ...summarize(unsupported)];
  await changes.replaceUnreadable(source.id, problems, within);
  await changes.replacePlaylistFiles(source.id, playlists, within);
  return changes.count(source.id);
}
