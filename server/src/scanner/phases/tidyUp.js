import { takeBackRemoved } from '../returning/takeBackRemoved';

// How long an old copy and its replacement may stand side by side.
const OVERLAP_MS = 30 * 24 * 3600_000;

/**
 * Phase 4. Settles all that depends on more than one file. It goes by the rows
 * alone, so it also finishes a scan that was killed. Resolves to the top folders
 * of the files that have to be read again.
 */
export async function tidyUp(scan) {
  const { source, startedAt, relations, losses, succession } = scan;
  const since = new Date(startedAt - OVERLAP_MS);

  await takeBackRemoved(scan);
  await losses.refreshMissingPlayables(source.id);
  await losses.refreshMissingParents(source.id);
  // An extra is shown only once it has its film or series, whose age rating it takes.
  await relations.linkExtras(source.id);
  await losses.refreshMissingExtras(source.id);

  await succession.reuniteCopies(source.type, since);
  await succession.mergeCopies(source.id, since);
  await succession.reuniteParents(since);
  await succession.mergeParents();

  await relations.guessAlbumArtists(source.id);
  await losses.refreshMissingArtists(source.id);
  await relations.followRenamedFolders(source.id);
  if (!source.scannedAt) {
    await relations.dateArtists(source.id);
  }

  const paths = [
    ...(await losses.replaceLostPictures(source.id)),
    ...(await losses.dropReplacedVersions(source.id)),
  ];
  return [...new Set(paths.map(path => path.split('/')[0]))];
}
