// How long an old copy and its replacement may stand side by side.
const OVERLAP_MS = 30 * 24 * 3600_000;

/**
 * Phase 4. Settles all that depends on more than one file. It goes by the rows
 * alone, so it also finishes a scan that was killed. Resolves to the top folders
 * of the files that have to be read again.
 */
export async function tidyUp({ source, startedAt, tidy, succession }) {
  const since = new Date(startedAt - OVERLAP_MS);

  await tidy.linkExtras(source.id);
  await tidy.refreshMissingPlayables(source.id);
  await succession.reuniteCopies(source.type, since);
  await tidy.refreshMissingParents(source.id);
  await succession.reuniteParents(since);

  await tidy.repeatSeriesDetails(source.id);
  await tidy.guessAlbumArtists(source.id);
  await tidy.refreshMissingArtists(source.id);
  await tidy.followRenamedFolders(source.id);
  if (!source.scannedAt) {
    await tidy.dateArtists(source.id);
  }

  const paths = [
    ...(await tidy.replaceLostPictures(source.id)),
    ...(await tidy.dropReplacedVersions(source.id)),
  ];
  return [...new Set(paths.map(path => path.split('/')[0]))];
}
