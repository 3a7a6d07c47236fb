import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { nameOf } from '../../core/paths';
import { takePart } from '../names/versions';
import { stemOf } from '../paths';
import { isActorsFolder, isSubtitleFolder } from '../sidecarFolders';
import { keyOf } from './folderIndex';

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
    : mapValues(PICTURE_NAMES, (names, role) =>
        folder.picture(stemsFor(names, role)),
      );

export const findPortraits = (folder, folderAt) =>
  folder.remember('portraits', () =>
    folder
      .foldersNamed(isActorsFolder)
      .flatMap(path => folderAt(path).all('picture')),
  );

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

/** They lie beside the videos, in a Subs folder, or in a folder there for each. */
function groupSubtitles({ folder, folderAt }) {
  const subtitleFolders = folder.foldersNamed(isSubtitleFolder).map(folderAt);
  const { groups, strays } = groupByVideo(
    [folder, ...subtitleFolders].flatMap(each => each.all('subtitle')),
    folder.all('video'),
  );
  const namesVideo = name => groups.has(keyOf(name));
  for (const path of subtitleFolders.flatMap(each =>
    each.foldersNamed(namesVideo),
  )) {
    groups.get(keyOf(nameOf(path))).push(...folderAt(path).all('subtitle'));
  }
  return { groups, strays };
}

/** A video's subtitle files. One that `isAlone` also takes those named for none. */
export function findSubtitles(place, { isAlone }) {
  const { groups, strays } = place.folder.remember('subtitles', () =>
    groupSubtitles(place),
  );
  return [...(groups.get(keyOf(place.stem)) ?? []), ...(isAlone ? strays : [])];
}

function findStemsOfParts(folder) {
  const parts = folder
    .all('video')
    .map(({ path }) => stemOf(path))
    .map(stem => ({ stem, ...takePart(stem, { isPastTitle: true }) }))
    .filter(({ partNo }) => partNo);
  const sets = Object.values(groupBy(parts, 'remainder')).filter(set =>
    [1, 2].every(no => set.some(({ partNo }) => partNo === no)),
  );
  return new Set(sets.flat().map(({ stem }) => stem));
}

/** Whether a video is one of a set that differ only in "Part 1", "Part 2" and so on. */
export const isOneOfParts = (path, folder) =>
  folder.all('video').length > 1 &&
  folder.remember('parts', () => findStemsOfParts(folder)).has(stemOf(path));

/** What any video may have beside it: `{ companions, thumb }`. */
export const findClipSidecars = place => ({
  companions: findSubtitles(place, { isAlone: false }),
  thumb: place.folder.picture([`${place.stem}-thumb`, place.stem]),
});
