import { folderOf, nameOf } from '../../core/paths';
import { findAlbumTitledByYear, readMusicFolders } from '../names/musicFolders';
import { countsDiscsInHundreds } from '../names/trackName';
import { splitPath, stemOf } from '../paths';
import { findPictures, PICTURE_NAMES } from './videoSidecars';

const COVER_NAMES = [
  'cover',
  'folder',
  'front',
  'album',
  'albumart',
  'poster',
  'thumb',
];
const LIKE_A_COVER = /front|cover|albumart.*large/i;
const NOT_A_COVER =
  /back|inlay|inside|tray|booklet|^(?:cd|disc)|artist|fanart|logo|banner/i;

function findCover(folder) {
  const others = folder
    .all('picture')
    .filter(({ path }) => !NOT_A_COVER.test(stemOf(path)));
  return (
    folder.picture(COVER_NAMES) ??
    others.find(({ path }) => LIKE_A_COVER.test(stemOf(path))) ??
    (others.length === 1 ? others[0] : undefined)
  );
}

const findArtistSidecars = (folder, portraitNames) => ({
  name: nameOf(folder.path),
  nfos: folder.named('nfo', ['artist']),
  pictures: findPictures(folder, (names, role) =>
    role === 'primary' ? portraitNames : names,
  ),
});

function findAlbumSidecars({ path, folder, folderAt }) {
  const { albumFolder, artistFolder } = readMusicFolders(
    splitPath(path).folders,
  );
  const album = folderAt(albumFolder);
  const stems = folder.all('audio').map(file => stemOf(file.path));
  const above = folderAt(folderOf(albumFolder));
  const titledByYear = above.remember('titledByYear', () =>
    findAlbumTitledByYear(above.folderNames),
  );
  return {
    context: {
      hasDiscsInHundreds: countsDiscsInHundreds(stems),
      isTitledByYear: titledByYear === nameOf(albumFolder),
    },
    nfos: [...new Set([album, folder])].flatMap(each =>
      each.named('nfo', ['album']),
    ),
    cover: findCover(album) ?? findCover(folder),
    inAlbumFolder: findArtistSidecars(album, ['artist']),
    inArtistFolder:
      artistFolder &&
      findArtistSidecars(folderAt(artistFolder), [
        'artist',
        ...PICTURE_NAMES.primary,
        'thumb',
      ]),
  };
}

/** `{ path, isWholeDisc }` of the cue sheet that divides a file into tracks. */
function findCueSheet({ path, stem, folder }) {
  const isWholeDisc = folder.all('audio').length === 1;
  const [sheet] = isWholeDisc
    ? folder.all('cue')
    : folder.named('cue', [stem, nameOf(path)]);
  return sheet && { path: sheet.path, isWholeDisc };
}

export function findTrackSidecars(place) {
  const { stem, folder } = place;
  return {
    ...folder.remember('album', () => findAlbumSidecars(place)),
    companions: folder.named('lyrics', [stem]),
    cueSheet: findCueSheet(place),
  };
}
