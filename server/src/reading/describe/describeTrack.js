import { folderOf } from '../../core/paths';
import { moodsOf } from '../genres';
import { takeDisc } from '../names/musicFolders';
import { embeddedPicture, filePicture } from '../pictures';
import { foldName } from '../text';
import { describeAlbum, isFolderOf } from './describeAlbum';
import { describeArtists } from './describeArtists';
import { audioHeaderOf } from './readers';
import { toItem, withNfo } from './toItem';
import { creditTrack } from './trackCredits';

const TRACKS_A_DISC = 10_000;
const CUE_SHEET_UNREAD =
  'Cue sheets are not read, so its album plays as one long track. To list each track, split the audio file with a program such as CUETools or Flacon.';

async function readTrack(input) {
  const { name, sidecars } = input;
  const header = await audioHeaderOf(input, {
    skipCovers: Boolean(sidecars.cover),
  });
  if (header.warning) {
    input.warnings.push({ path: input.file.path, message: header.warning });
  }
  if (sidecars.cueSheet) {
    const { path } = sidecars.cueSheet;
    input.warnings.push({ path, message: CUE_SHEET_UNREAD });
  }
  const tagged = takeDisc(header.tags.album ?? '');
  const albumTitle = tagged.name || name.album || header.tags.album;
  // The picture in a folder of loose tracks is not every album's cover.
  const isLoose =
    sidecars.cover && !(albumTitle && isFolderOf(albumTitle, name));
  const { cover } = isLoose ? await audioHeaderOf(input) : header;
  return {
    ...header,
    name,
    cover,
    albumTitle,
    // Rippers tag each disc of a set as the first of its own.
    discNo:
      tagged.discNo ??
      name.folderDiscNo ??
      header.tags.discNo ??
      name.discNo ??
      1,
    trackNo: header.tags.trackNo ?? name.trackNo,
  };
}

/** An album's NFO file names the album, and fills in what a track's tags lack. */
function trackInNfo({ title, year, genres = [], moods }, tags) {
  const hasOtherMoods =
    tags.genres.length > 0 &&
    moodsOf(genres).some(mood => !moodsOf(tags.genres).includes(mood));
  const albumMoods = moods ?? (hasOtherMoods ? moodsOf(genres) : []);
  return {
    album: title,
    year: tags.year ? null : year,
    genres: tags.genres.length > 0 ? [] : genres,
    moods: tags.moods.length > 0 ? [] : albumMoods,
  };
}

export async function describeTrack(input) {
  const { name, file, sidecars } = input;
  const track = await readTrack(input);
  const { tags, discNo, trackNo, durationSec } = track;
  const order = discNo * TRACKS_A_DISC + trackNo;
  const artwork = {
    primary:
      embeddedPicture(file, track.cover, order) ?? filePicture(sidecars.cover),
  };
  const album = track.albumTitle
    ? await describeAlbum(input, track, artwork)
    : null;
  const nfo = trackInNfo(album?.origins.nfo ?? {}, tags);
  const albumTitle = nfo.album ?? album?.origins.file.title;
  const discTitle = sidecars.cueSheet?.isWholeDisc ? albumTitle : null;
  const title = tags.title ?? discTitle ?? name.title;
  const { artist, artists } = creditTrack(track);
  // With no number, two tracks of one title may be two recordings.
  const place = trackNo
    ? `${discNo}.${trackNo}`
    : file.path.normalize('NFC').replace(/\.\w+$/, '');
  const own = {
    kind: 'track',
    matchKey: [album?.matchKey, place, foldName(title), foldName(artist)].join(
      '|',
    ),
    title,
    artist,
    artists,
    album: track.albumTitle,
    people: tags.composers.map(composer => ({
      name: composer,
      role: 'composer',
    })),
    discNo,
    trackNo,
    durationSec,
    folder: folderOf(file.path),
    artwork,
  };
  const year = album?.origins.file.year;
  const item = withNfo(toItem(own, tags, { year }), nfo);
  return {
    item,
    parent: album,
    headerFormat: track.format,
    artists: await describeArtists(input, item, album),
  };
}
