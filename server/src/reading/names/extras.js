import { foldName } from '../text';
import { isGroupingFolder } from './folderNames';
import { beforeTags, hasReleaseTag } from './releaseTags';
import { toWords } from './titles';

const SURE_WORDS = [
  'featurettes?|behind.the.scenes|making.of|bloopers|outtakes|gag.reel',
  '(?:deleted|extended|alternate)(?:.(?:&|and).[a-z]+)?.(?:scenes|endings?)',
].join('|');
const FOLDER_WORDS = [
  SURE_WORDS,
  '(?:extras?|bonus)(?:.?(?:features|dis[ck]|materi[ae]l|content))?',
  'trailers?|special.features|nc(?:op|ed)?',
  'suppl[ée]ments|contenuti.speciali|бонусы|(?:映像)?特典',
].join('|');
const EXTRAS_FOLDER = new RegExp(
  `^(?:(?:dis[ck] ?\\d|dvd|blu-?ray)[ ._-]+)?(?:${FOLDER_WORDS})$`,
  'i',
);
// People also sort whole films into folders with these names.
const VAGUE_FOLDER = /^(?:interviews?|scenes|shorts|specials|clips|others?)$/i;
const IGNORED_FOLDER = /^(?:samples?|backdrops|theme-music)$/i;
// A release site's advertisement, and the theme that other programs loop.
const IGNORED_FILE = /^(?:RARBG(?:\.\w+)?|ETRG|theme)$/;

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
const PREFIX = new RegExp(
  `^(?:the.)?(?:${SURE_WORDS})(?:.of)?(?:[ ._-]+|$)(.*)`,
  'i',
);
const SUFFIX =
  /(^|[ ._-]+)[[(]?(behind.?the.?scenes|deleted(?:.?scenes?)?|making.?of|bloopers|outtakes|gag.?reel|clip|extra|featurette|interview|other|scene|short|teaser|trailer)[ ._-]?#?(\d{0,2})[\])]?$/i;
const CLOSING_NOTE = / \[(?!\d{4}\])[^\]]*\]$/;
const SAMPLE_NAMES = [
  /^!?sample(?:$|-)|[[(]sample[\])]/i,
  /(?:[._-]sample|-Sample|[._-]SAMPLE)\d?$/,
  /(?:\d{4}\)?[ ._-]+|e\d\d[._])sample\d?$/i,
];
// "the-interview" and "the.sample" end a title.
const ENDS_IN_ARTICLE =
  /(?:(?:^|[ ._-])the[ ._-]|^an?[ ._-]|([ ._-])an?\1)[a-z]+$/i;

/** A release's sample, or a clip that only decorates another program's pages. */
export function isSample({ folders, stem }) {
  if (IGNORED_FOLDER.test(folders.at(-1) ?? '') || IGNORED_FILE.test(stem)) {
    return true;
  }
  if (!/sample/i.test(stem)) {
    return false;
  }
  const head = beforeTags(stem).trimEnd();
  return (
    /(?<![a-z])sample(?![a-z])/i.test(stem.slice(head.length)) ||
    (SAMPLE_NAMES.some(name => name.test(head)) && !ENDS_IN_ARTICLE.test(head))
  );
}

/**
 * The index of the folder that holds extras, or -1. A folder with a vague name
 * counts where `isBelowOwner(above, folder)` finds it to be one movie's or series'.
 */
export function findExtrasFolder(folders, isBelowOwner) {
  return folders.findIndex(
    (folder, index) =>
      index > 0 &&
      !isGroupingFolder(folders[index - 1]) &&
      (EXTRAS_FOLDER.test(folder.normalize('NFC')) ||
        (VAGUE_FOLDER.test(folder) &&
          isBelowOwner(folders[index - 1], folder))),
  );
}

/** What follows words such as "The Making of". Undefined with no such start. */
export const subjectOfExtra = stem => PREFIX.exec(stem)?.[1];

/**
 * `{ subject, title, isKodiForm }` of a name that ends like an extra's, or null.
 * Outside Kodi's form, "-trailer", the word may be the end of a title.
 */
export function readExtraSuffix(stem) {
  const match =
    SUFFIX.exec(stem) ??
    SUFFIX.exec(beforeTags(stem).replace(CLOSING_NOTE, '').trimEnd());
  if (!match || ENDS_IN_ARTICLE.test(match.input)) {
    return null;
  }
  const [, separator, word, number] = match;
  const subject = stem.slice(0, match.index);
  const isTrailer = /trailer/i.test(word);
  const isReleaseGroup = /^[A-Zi]+$/.test(word) && hasReleaseTag(subject);
  if (isReleaseGroup && !isTrailer) {
    return null;
  }
  const isSlug = /^[a-z\d]+(?:-[a-z\d]+)+$/.test(subject);
  return {
    subject,
    title: toWords(`${TITLE_BY_SUFFIX[foldName(word)] ?? word} ${number}`),
    isKodiForm:
      separator === '-' && (isTrailer || (/^[a-z]+$/.test(word) && !isSlug)),
  };
}
