import { folderOf } from '../../core/paths';
import { takeDisc } from '../names/musicFolders';
import { embeddedPicture, filePicture } from '../pictures';
import { foldName } from '../text';
import { describeAlbum, isFolderOf } from './describeAlbum';
import { describeArtists } from './describeArtists';
import { audioHeaderOf } from './readers';
import { toItem } from './toItem';
import { creditTrack } from './trackCredits';

const TRACKS_A_DISC = 10_000;
const CUE_SHEET_UNREAD =
  'Cue sheets are not read, so its album plays as one long track. To list each track, split the audio file with a program such as CUETools or Flacon.';

async function readTrack(reading) {
  const { name, sidecars } = reading;
  const header = await audioHeaderOf(reading, {
    skipCovers: Boolean(sidecars.cover),
  });
  if (header.warning) {
    reading.warnings.push({ path: reading.file.path, message: header.warning });
  }
  if (sidecars.cueSheet) {
    const { path } = sidecars.cueSheet;
    reading.warnings.push({ path, message: CUE_SHEET_UNREAD });
  }
  const tagged = takeDisc(header.tags.album ?? '');
  const albumTitle = tagged.name || name.album || header.tags.album;
  // The picture in a folder of loose tracks is not every album's cover.
  const isLoose =
    sidecars.cover && !(albumTitle && isFolderOf(albumTitle, name));
  const { cover } = isLoose ? await audioHeaderOf(reading) : header;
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

export async function describeTrack(reading) {
  const { name, file, sidecars } = reading;
  const track = await readTrack(reading);
  const { tags, discNo, trackNo, durationSec } = track;
  const order = discNo * TRACKS_A_DISC + trackNo;
  const artwork = {
    primary:
      embeddedPicture(file, track.cover, order) ?? filePicture(sidecars.cover),
  };
  const album = track.albumTitle
    ? await describeAlbum(reading, track, artwork)
    : null;
  const discTitle = sidecars.cueSheet?.isWholeDisc ? album?.title : null;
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
    album: album?.title,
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
  const { year, genres, moods } = album ?? {};
  const item = toItem(own, tags, { year, genres, moods });
  return {
    item,
    parent: album,
    headerFormat: track.format,
    artists: await describeArtists(reading, item, album),
  };
}
