import { nameOf } from '../../core/paths';
import { foldName, isSameName } from '../text';
import { nfoIn } from './readers';
import { toItem, withNfo } from './toItem';
import { creditAlbum } from './trackCredits';

export const isFolderOf = (album, name) =>
  foldName(nameOf(name.albumFolder)).includes(foldName(album));

/**
 * One name in one folder is one album. The album's artist tells namesakes apart
 * in a folder of loose tracks, and gathers an album filed under each guest.
 */
function albumKeyOf(title, artist, { tags, name }) {
  const isUnderGuest =
    artist &&
    isSameName(name.folderArtist, tags.credits[0]) &&
    !isSameName(name.folderArtist, artist);
  const place = isUnderGuest
    ? name.albumPlace.replace(`${name.folderArtist}/`, () => `${artist}/`)
    : name.albumPlace;
  const owner = isFolderOf(title, name) ? '' : foldName(artist);
  return [foldName(title), place, owner].join('|');
}

/** The album that a track's tags, folder and `album.nfo` describe. */
export async function describeAlbum(input, track, artwork) {
  const { tags, name, albumTitle } = track;
  const found = await nfoIn(input.sidecars.nfos, 'album', input);
  const isAboutAlbum =
    !found.title ||
    isSameName(found.title, albumTitle) ||
    isFolderOf(albumTitle, name);
  const nfo = isAboutAlbum ? found : {};
  const { artist, artists } = creditAlbum(track, nfo);
  const isCreditedByNfo = nfo.artist && tags.albumCredits.length === 0;
  const own = {
    kind: 'album',
    matchKey: albumKeyOf(albumTitle, artist, track),
    title: albumTitle,
    year: tags.year ?? name.year,
    genres: tags.genres,
    moods: tags.moods,
    artist: isCreditedByNfo ? creditAlbum(track, {}).artist : artist,
    artists,
    folder: name.albumFolder,
    artwork,
  };
  return withNfo(toItem(own), {
    ...nfo,
    artist: isCreditedByNfo ? artist : null,
  });
}
