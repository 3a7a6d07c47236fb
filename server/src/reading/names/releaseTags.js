import {
  parseEdition,
  parseResolution,
  parseSource,
} from '@ctrl/video-filename-parser';

const wholeWord = patterns =>
  `(?<![a-z0-9])(?:${patterns.join('|')})(?![a-z0-9])`;

// No title holds these, so the first one ends it.
const SURE_TAGS = wholeWord([
  '(?:240|360|480|540|576|720|1080|1440|2160|4320)[pi](?:\\d\\d)?',
  '\\d{3,4}x\\d{3,4}',
  '[xh][ .]?26[456]|hevc|avc|av1|xvid|divx|vp9|mpeg-?[24]|(?:8|10)-?bits?',
  'blu-?ray|(?:bd|br|dvd|hd|web|tv|vhs|sat|cam)-?rip|web-?dl|(?:bd)?remux',
  '[hps]dtv|raw-hd|dvdscr|dvd[59r]|hdcam|uhd|hdr10\\+?|bd(?:720|1080)p?|german[ .]dl',
  'dts(?:-?hd)?|truehd|e?ac-?3|aac(?:\\d\\.\\d)?|dd[p+]?[ .]?[257]\\.[01]',
]);

// These are tags after a year, and ordinary words in a title.
const LIKELY_TAGS = wholeWord([
  'proper|repack|rerip|internal|limited|complete|readnfo|hybrid|custom',
  'extended|unrated|uncut|remaster(?:ed)?|restored|theatrical|imax|criterion',
  "directors?'?s?|final[ ._]cut|special|ultimate|collector'?s|anniversary|redux|dc",
  'web|dvd|bd|hd|sd|4k|3d|hdr|sdr|dv|ts|cam|ws|pal|ntsc|amzn|nf|dsnp|hmax',
  'multi|dual|dubbed|subbed|vostfr|vff?|dl|(?:true)?french|german|italian',
  'spanish|russian|dutch|swedish|danish|nordic|korean|japanese|chinese|hindi',
  'english|eng|ita|rus|latino',
]);

const EDITION = wholeWord([
  "(?:the[ ._])?(?:director'?s|extended|theatrical|unrated|ultimate|special|collector'?s)[ ._](?:cut|edition|version)",
  'remastered|unrated|4k',
]);

const SURE_TAG = new RegExp(SURE_TAGS, 'i');
const LEADING_TAG = new RegExp(`^[\\W_]*(?:${SURE_TAGS}|${LIKELY_TAGS})`, 'i');
const BLOCK_OPENINGS = [
  SURE_TAGS,
  `(?<!^the[ ._])${EDITION}`,
  `[[({]${LIKELY_TAGS}`,
  '\\[[0-9a-f]{8}\\]',
  ` - ${LIKELY_TAGS}$`,
];
const TAG_BLOCK = new RegExp(`(?<!^)(?:${BLOCK_OPENINGS.join('|')})`, 'i');
const LAST_WORD_TAG = new RegExp(`[ ._-](${LIKELY_TAGS})[ ._-]*$`, 'i');
const CLOSING_EDITION = new RegExp(
  `(?<!^the|^an?|^)[ ._][[(]?${EDITION}[\\])]?(?:[._]${LIKELY_TAGS})*[ ._]*$`,
  'i',
);
// In "Straight to DVD" and "Washington DC" the last word is the title's own.
export const AFTER_WHOLE_TITLE =
  '(?<!(?:^|[ ._])(?:[Tt]he|[Aa]|[Tt]o|[Oo]f|in|and|vs\\.?|Washington))';
const SHOUTED_EDITION = new RegExp(
  `(?<=[a-z\\d])${AFTER_WHOLE_TITLE}[ ._](?:EXTENDED|UNCUT|IMAX|DC|PROPER|REPACK|DVD|VHS|HD)[ ._]*$`,
);
const ONLY_TAGS = new RegExp(`^(?:[._]${LIKELY_TAGS})*[ ._]*$`, 'i');
const OPEN_BRACKET = /[[({][^\])}]*$/;

export const hasReleaseTag = text => SURE_TAG.test(text);

export const startsWithTag = text => LEADING_TAG.test(text);

const isShouted = word => /^i?[A-Z\d][A-Zi\d]+$/.test(word);

/** Drops "FRENCH" and "PROPER" from the end, and leaves "French" and "Proper". */
function withoutShoutedTags(text) {
  const match = LAST_WORD_TAG.exec(text);
  return match && isShouted(match[1])
    ? withoutShoutedTags(text.slice(0, match.index))
    : text;
}

/** The text up to where its release tags begin, which is never its very start. */
export function beforeTags(text) {
  const block = TAG_BLOCK.exec(text);
  if (!block) {
    return text;
  }
  const head = text.slice(0, block.index).replace(OPEN_BRACKET, '');
  return withoutShoutedTags(head).replace(/\.$/, '');
}

/** A title without the edition that some names put before the year. */
export function beforeEdition(text) {
  const match = CLOSING_EDITION.exec(text) ?? SHOUTED_EDITION.exec(text);
  return match ? text.slice(0, match.index) : text;
}

export const isAllTags = text => ONLY_TAGS.test(text);

const EDITION_LABELS = {
  directors: "Director's Cut",
  extended: 'Extended',
  theatrical: 'Theatrical',
  unrated: 'Unrated',
  remastered: 'Remastered',
  fanEdit: 'Fan Edit',
  imax: 'IMAX',
  threeD: '3D',
};
const RANGE_LABELS = { hdr: 'HDR', dolbyVision: 'Dolby Vision' };
const SOURCE_LABELS = {
  BLURAY: 'Blu-ray',
  DVD: 'DVD',
  TV: 'TV',
  WEBDL: 'Web',
  WEBRIP: 'Web',
};

/** Release tags in a viewer's words, such as "Extended 1080p Blu-ray". */
export function describeTags(tags) {
  // The parser looks for editions only behind a title and a year.
  const release = `Title.2000.${tags.replaceAll('_', '.')}`;
  const edition = parseEdition(release);
  const flagged = labels =>
    Object.keys(labels).map(flag => edition[flag] && labels[flag]);
  return [
    ...flagged(EDITION_LABELS),
    parseResolution(release).source?.toLowerCase(),
    ...flagged(RANGE_LABELS),
    SOURCE_LABELS[parseSource(release)[0]],
  ]
    .filter(Boolean)
    .join(' ');
}
