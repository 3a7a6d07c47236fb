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
    [page] = await Promise.all([
      !isLast && child.call('continueWalk'),
      (isLast || through) &&
        changes.compare(source.id, files, { after, through, within }),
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
  await changes.spare(
    source.id,
    unreadable.filter(entry => !entry.isUnsupported).map(({ path }) => path),
  );
  await changes.replaceUnreadable(source.id, unreadable, within);
  await changes.replacePlaylistFiles(source.id, playlists, within);
  return changes.count(source.id);
}
