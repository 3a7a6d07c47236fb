import { nameOf } from '../../locations/paths';
import { readMusicFolders } from '../names/musicFolders';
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
  return {
    context: { hasDiscsInHundreds: countsDiscsInHundreds(stems) },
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

export function findTrackSidecars(place) {
  const { stem, folder } = place;
  return {
    ...folder.remember('album', () => findAlbumSidecars(place)),
    companions: folder.named('lyrics', [stem]),
  };
}
