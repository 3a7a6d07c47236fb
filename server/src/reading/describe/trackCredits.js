import { artistsIn, isVariousArtists, VARIOUS_ARTISTS } from '../artistCredits';

/** `{ artist, artists }`: the credit as shown, and each artist in it. */
function credit(credits, { tags, name }) {
  if (credits.length === 1 && isVariousArtists(credits[0])) {
    return { artist: VARIOUS_ARTISTS, artists: [] };
  }
  const known = [...tags.albumCredits, name.folderArtist].filter(Boolean);
  return {
    artist: credits.join(', '),
    artists: artistsIn(credits, { known, slashMayDivide: tags.slashMayDivide }),
  };
}

const firstWithNames = (...lists) =>
  lists.map(list => list.filter(Boolean)).find(list => list.length > 0) ?? [];

export function creditTrack(track) {
  const { tags, name } = track;
  const shown = credit(
    firstWithNames(tags.credits, tags.albumCredits, [name.artist]),
    track,
  );
  return tags.listedArtists.length > 0
    ? { ...shown, artists: credit(tags.listedArtists, track).artists }
    : shown;
}

/** Where nothing names the album's artist, the scanner has its tracks decide. */
export function creditAlbum(track, nfo) {
  const { tags, name } = track;
  const credits = firstWithNames(
    tags.albumCredits,
    [nfo.artist],
    [tags.isCompilation && VARIOUS_ARTISTS],
    [tags.credits.length === 0 && name.folderArtist],
  );
  return credit(credits, track);
}
