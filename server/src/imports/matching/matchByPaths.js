import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { folderOf } from '../../core/paths';
import { foldName } from '../../reading/text';
import { pairByEnds, stepsOf } from './pairByEnds';

// Many series have a "Season 1/S01E01.mkv", and many films a "movie.mkv". So two paths
// match only if the end that they share tells which film, series or artist it is of,
// or if other files have shown that the folders above that end are one and the same.

// Every camera's card has these, so they tell nothing.
const CARD_FOLDERS = /\/(dcim|private\/avchd|avchd)(\/.*)?$/i;

/** How many steps lead from a file up to the folder of its film, series or artist. */
function stepsToOwnFolder({ item, path }) {
  const { folder } = item.parent ?? item;
  if (!folder || !path.startsWith(`${folder}/`)) {
    // A series with no folder in its source may have the source's own.
    return stepsOf(path).length + (item.kind === 'episode' ? 1 : 0);
  }
  const own =
    item.kind === 'track'
      ? folderOf(folder) || folder
      : folder.replace(CARD_FOLDERS, '');
  return stepsOf(path).length - stepsOf(own).length + 1;
}

/** The words that tell as much where the folders differ. A film needs its year. */
function tellingWordsOf(item) {
  const { namedTitle, namedYear } = item.parent ?? item;
  const words = {
    movie: [namedTitle, namedYear],
    episode: namedYear ? [namedTitle, namedYear] : [namedTitle],
    track: [item.artist, namedTitle],
  }[item.kind];
  return words?.every(Boolean) ? words.map(String) : null;
}

/** With a space around each word, so that "Sea" is not found in "Season". */
const wordsIn = text =>
  ` ${compact(text.split(/[^\p{L}\p{M}\p{N}]+/u))
    .map(foldName)
    .join(' ')} `;

function isTelling(file, depth) {
  if (depth >= stepsToOwnFolder(file)) {
    return true;
  }
  const sharedEnd = wordsIn(file.steps.slice(0, depth).join());
  const words = tellingWordsOf(file.item);
  return Boolean(words?.every(word => sharedEnd.includes(wordsIn(word))));
}

/** The folders above the end that a group's paths share, as one text. */
const startsOf = ({ theirs, ours, depth }) =>
  JSON.stringify(
    [theirs, ours].map(files =>
      uniq(files.map(file => file.steps.slice(depth).join('/'))).sort(),
    ),
  );

/** Yields each group of `pairByEnds` with only those of our files that may be theirs. */
function* withFittingFiles(groups) {
  const provenStarts = new Set();
  const unproven = [];
  for (const group of groups) {
    const telling = group.ours.filter(file => isTelling(file, group.depth));
    if (telling.length === group.ours.length) {
      provenStarts.add(startsOf(group));
      yield group;
    } else {
      unproven.push({ group, telling });
    }
  }
  for (const { group, telling } of unproven) {
    yield provenStarts.has(startsOf(group))
      ? group
      : { ...group, ours: telling };
  }
}

/** One file may be in two of their libraries, and one film in two of their folders. */
function areOneThing(files) {
  const nameOf = ({ item: { details, season, episode } }) =>
    [details.title, details.year, season, episode].join();
  return (
    uniqBy(files, 'path').length === 1 || uniqBy(files, nameOf).length === 1
  );
}

const filesOf = (items, fullPathOf) =>
  items.flatMap(item =>
    item.paths.map(path => ({
      item,
      path,
      steps: stepsOf(fullPathOf(path, item)),
    })),
  );

/** `{ matches, doubted }`: each `{ theirs, ours }`, and their items that fit several files. */
export function matchByPaths(theirItems, ourItems) {
  const matches = [];
  const doubted = new Set();
  const groups = pairByEnds(
    filesOf(theirItems, path => path),
    filesOf(ourItems, (path, item) => `${item.sourcePath}/${path}`),
  );
  for (const { theirs, ours } of withFittingFiles(groups)) {
    const fitting = uniq(ours.map(file => file.item));
    const isClear = fitting.length === 1 && areOneThing(theirs);
    for (const { item } of theirs) {
      if (isClear) {
        matches.push({ theirs: item, ours: fitting[0] });
      } else if (fitting.length > 0) {
        doubted.add(item);
      }
    }
  }
  return { matches, doubted };
}
