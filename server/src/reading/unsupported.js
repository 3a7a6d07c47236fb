import { folderOf } from '../core/paths';
import { isHidden } from './junkFiles';
import { extensionOf, splitPath } from './paths';
import { mediaTypesOf } from './readName';
import { isSidecarFolder } from './sidecarFolders';
import { indexFolder } from './sidecars/folderIndex';

const FILMS = ['movies', 'tv', 'homevideos'];

const FORMATS = [
  {
    extensions: 'iso img nrg mdf',
    sourceTypes: [...FILMS, 'music'],
    reason:
      'Disc images are not played. Copy the folders out of it, or rip it to ordinary files.',
  },
  {
    extensions: 'strm',
    sourceTypes: [...FILMS, 'music'],
    reason:
      'A .strm file holds only an address, which is not followed. Put the media file itself here.',
  },
  {
    extensions: 'disc',
    sourceTypes: FILMS,
    reason: 'It only stands for a disc, and holds nothing to play.',
  },
  {
    extensions: 'zip rar 7z tgz',
    sourceTypes: [...FILMS, 'music', 'photos'],
    reason: 'Archives are not opened. Unpack it to list what is inside.',
  },
  {
    extensions: 'm4p aa aax aaxc',
    sourceTypes: ['music'],
    reason: "It is copy-protected, and plays only in its store's own apps.",
  },
  {
    extensions: 'arw cr2 cr3 crw dng nef nrw orf pef raf rw2 srw',
    sourceTypes: ['photos'],
    reason: 'RAW photos are not shown. Save a JPEG of the same name beside it.',
  },
  {
    extensions: 'photoslibrary',
    sourceTypes: ['photos', 'homevideos'],
    reason:
      "Apple Photos' own library is not opened. Export from Photos to a folder.",
  },
];

// Only the first volume of an archive is reported.
const FIRST_VOLUME = /\.part0*1$/i;
const LATER_VOLUME = /\.part(?!0*1\.)\d+\.rar$/i;

const FORMAT_BY_EXTENSION = new Map(
  FORMATS.flatMap(format =>
    format.extensions.split(' ').map(extension => [extension, format]),
  ),
);

/** Subtitles come in archives, and so do a Blu-ray's menus. */
const isPartOfOneVideo = name => isSidecarFolder(name) || /^bdmv$/i.test(name);

/**
 * What to tell the owner about a file that they may expect to see listed, or null
 * for any other. `listFolder` is as for `findSidecars`.
 */
export function whyUnsupported(sourceType, path, listFolder) {
  const format = FORMAT_BY_EXTENSION.get(extensionOf(path));
  if (!format?.sourceTypes.includes(sourceType)) {
    return null;
  }
  const { folders, stem } = splitPath(path);
  const folder = indexFolder(folderOf(path), listFolder);
  const hasListedTwin = mediaTypesOf(sourceType).some(
    type => folder.named(type, [stem.replace(FIRST_VOLUME, '')]).length > 0,
  );
  const isJunk =
    isHidden(stem) || folders.some(isPartOfOneVideo) || LATER_VOLUME.test(path);
  return hasListedTwin || isJunk ? null : format.reason;
}
