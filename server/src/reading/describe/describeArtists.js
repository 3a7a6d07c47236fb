import { isVariousArtists } from '../artistCredits';
import { filePicture } from '../pictures';
import { distinctNames, foldName, isSameName } from '../text';
import { nfoIn } from './readers';
import { toItem, withNfo } from './toItem';

// An artist with no portrait borrows a cover, and a guest's is the last resort.
const OWN_COVER_RANK = 1e9;
const GUEST_COVER_RANK = 2e9;

/** The folder above an album is an artist's if it or its NFO bears the name. */
async function findHome(name, isAlbumArtist, input) {
  const { inArtistFolder, inAlbumFolder } = input.sidecars;
  const isNamed = other => isSameName(other, name);
  const homes = [];
  for (const place of [inArtistFolder, inAlbumFolder].filter(Boolean)) {
    const nfo = await nfoIn(place.nfos, 'artist', input);
    const isImplied = isAlbumArtist && place === inAlbumFolder && !nfo.title;
    if (isImplied || isNamed(place.name) || isNamed(nfo.title)) {
      homes.push({ nfo, pictures: place.pictures });
    }
  }
  return {
    nfo: homes.find(home => 'title' in home.nfo)?.nfo ?? {},
    pictureFor: role =>
      filePicture(homes.map(home => home.pictures[role]).find(Boolean)),
  };
}

/** An item for each artist of a track and of its album. */
export async function describeArtists(input, track, album) {
  const isCredited = album?.origins.file.artist ?? album?.origins.nfo.artist;
  const genres = track.origins.file.genres ?? track.origins.nfo.genres;
  const albumArtists = isCredited ? album.artists : track.artists.slice(0, 1);
  const names = distinctNames([...albumArtists, ...track.artists]);
  const cover = track.artwork.primary;
  const artists = [];
  for (const title of names.filter(name => !isVariousArtists(name))) {
    const isAlbumArtist = albumArtists.includes(title);
    const { nfo, pictureFor } = await findHome(title, isAlbumArtist, input);
    const rank = isAlbumArtist ? OWN_COVER_RANK : GUEST_COVER_RANK;
    const artwork = {
      primary:
        pictureFor('primary') ??
        (cover && { ...cover, rank: rank + cover.rank }),
      backdrop: pictureFor('backdrop'),
      logo: pictureFor('logo'),
    };
    const own = { kind: 'artist', matchKey: foldName(title), title, artwork };
    // An artist is never described afresh, so what counts as its NFO file's outlasts
    // that file. Its genres count as the track's, which a later reading replaces.
    const artist = toItem(own, { genres: nfo.genres }, { genres });
    artists.push(withNfo(artist, { ...nfo, title: null, genres: null }));
  }
  return artists;
}
