import { foldName } from '../text';
import { isGroupingFolder } from './folderNames';
import { hasReleaseTag } from './releaseTags';
import { readTitle, toWords } from './titles';

const EXTRAS_FOLDER =
  /^(?:extras?|featurettes?|trailers?|behind.the.scenes|deleted.scenes|making.of|bloopers|outtakes|special.features|bonus(?:.(?:features|disc|material|content))?)$/i;
// People also sort whole films into folders with these names.
const VAGUE_FOLDER = /^(?:interviews?|scenes|shorts|clips|others?)$/i;
const IGNORED_FOLDER = /^(?:samples?|backdrops|theme-music)$/i;

const TITLE_BY_SUFFIX = {
  behindthescenes: 'Behind the Scenes',
  clip: 'Clip',
  deleted: 'Deleted Scene',
  deletedscene: 'Deleted Scene',
  deletedscenes: 'Deleted Scenes',
  extra: 'Extra',
  featurette: 'Featurette',
  interview: 'Interview',
  makingof: 'Making Of',
  other: 'Extra',
  scene: 'Scene',
  short: 'Short',
  teaser: 'Teaser',
  trailer: 'Trailer',
};
const SUFFIX =
  /(^|[ ._-]+)[[(]?(behind.?the.?scenes|deleted(?:.?scenes?)?|making.?of|clip|extra|featurette|interview|other|scene|short|teaser|trailer)[ ._-]?(\d{0,2})[\])]?$/i;
const SAMPLE = /^!?sample(?:$|-)|[._-] ?sample\d?$|[[(]sample[\])]/i;

/** A release's sample, or a clip that only decorates another program's pages. */
export function isSample({ folders, stem }) {
  const folder = folders.at(-1) ?? '';
  if (folders.length > 1 && IGNORED_FOLDER.test(folder)) {
    return true;
  }
  if (!/sample/i.test(stem)) {
    return false;
  }
  const { title, year, rest } = readTitle(stem);
  const isTitled =
    year || foldName(title) === foldName(readTitle(folder).title);
  return /(?:^|[\W_])sample(?:\d?$|[-\])])/i.test(rest) && /\S/.test(title)
    ? !/\p{L} sample$/iu.test(rest) || hasReleaseTag(rest)
    : SAMPLE.test(stem) && !isTitled;
}

/**
 * The index of the folder that holds extras, or -1. `namesOwner(folder)` says
 * whether the folder above is surely one movie's or one series' own.
 */
export function findExtrasFolder(folders, namesOwner) {
  return folders.findIndex(
    (folder, index) =>
      index > 0 &&
      !isGroupingFolder(folders[index - 1]) &&
      (EXTRAS_FOLDER.test(folder) ||
        (VAGUE_FOLDER.test(folder) && namesOwner(folders[index - 1]))),
  );
}

/**
 * `{ subject, title, isSure }` of a name that ends like an extra's, or null. It
 * is sure in Kodi's form, "-trailer", and behind a year. Otherwise the word may
 * be the end of a film's title.
 */
export function readExtraSuffix(stem) {
  const match = SUFFIX.exec(stem);
  if (!match) {
    return null;
  }
  const [, separator, word, number] = match;
  const subject = stem.slice(0, match.index);
  const isReleaseGroup =
    separator === '-' && /^[A-Zi]+$/.test(word) && hasReleaseTag(subject);
  if (isReleaseGroup && !/trailer/i.test(word)) {
    return null;
  }
  const isKodiForm = separator === '-' && /^[a-z]+$|^trailer$/.test(word);
  return {
    subject,
    title: toWords(`${TITLE_BY_SUFFIX[foldName(word)] ?? word} ${number}`),
    isSure: isKodiForm || readTitle(subject).year !== null,
  };
}
