import { joinPath } from '../../locations/paths';
import { ACTORS_FOLDER } from '../litter';
import { stemOf } from '../paths';
import { keyOf } from './folderIndex';

const SUBTITLE_FOLDERS = ['Subs', 'subs', 'Subtitles', 'subtitles'];
const STEM_END = /[._-]| [-[(]|$/g;

export const PICTURE_NAMES = {
  primary: ['poster', 'folder', 'cover', 'movie', 'show', 'default'],
  backdrop: [
    'fanart',
    'backdrop',
    'background',
    'fanart1',
    'backdrop1',
    'landscape',
    'art',
  ],
  logo: ['clearlogo', 'logo'],
};

/** `{ primary, backdrop, logo }`. `stemsFor` turns a role's names into stems. */
export const findPictures = (folder, stemsFor = names => names) =>
  folder.all('picture').length === 0
    ? {}
    : Object.fromEntries(
        Object.entries(PICTURE_NAMES).map(([role, names]) => [
          role,
          folder.picture(stemsFor(names, role)),
        ]),
      );

export const findPortraits = (folder, folderAt) =>
  folderAt(joinPath(folder.path, ACTORS_FOLDER)).all('picture');

/** Gives each subtitle to the video whose name is the longest start of its own. */
function groupByVideo(subtitles, videos) {
  const groups = new Map(videos.map(({ path }) => [keyOf(stemOf(path)), []]));
  const strays = [];
  for (const subtitle of subtitles) {
    const stem = keyOf(stemOf(subtitle.path));
    const owner = [...stem.matchAll(STEM_END)]
      .map(({ index }) => stem.slice(0, index))
      .findLast(start => groups.has(start));
    (groups.get(owner) ?? strays).push(subtitle);
  }
  return { groups, strays };
}

/** A video's subtitle files. One that `isAlone` also takes those named for none. */
export function findSubtitles({ stem, folder, folderAt }, { isAlone }) {
  const subtitlesIn = name =>
    folderAt(joinPath(folder.path, name)).all('subtitle');
  const { groups, strays } = groupSubtitles(folder, subtitlesIn);
  return [
    ...(groups.get(keyOf(stem)) ?? []),
    ...(isAlone ? strays : []),
    ...SUBTITLE_FOLDERS.flatMap(name => subtitlesIn(`${name}/${stem}`)),
  ];
}

const groupSubtitles = (folder, subtitlesIn) =>
  folder.remember('subtitles', () =>
    groupByVideo(
      [...folder.all('subtitle'), ...SUBTITLE_FOLDERS.flatMap(subtitlesIn)],
      folder.all('video'),
    ),
  );

/** What any video may have beside it: `{ companions, thumb }`. */
export const findClipSidecars = place => ({
  companions: findSubtitles(place, { isAlone: false }),
  thumb: place.folder.picture([`${place.stem}-thumb`, place.stem]),
});
