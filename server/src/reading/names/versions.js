import { numberOfLetter } from './numberWords';
import { describeTags, hasReleaseTag } from './releaseTags';
import { toWords } from './titles';

const partPattern = words =>
  new RegExp(
    `(?:^|[ ._-]+|[ ._-]*[[(])(?:${words})(\\d{1,2}|(?<=[ ._-])[a-d])(?: ?of ?\\d+| серия)?[\\])]?(?![a-z0-9])`,
    'i',
  );

// "DVD5" and "DVD9" are sizes of disc. Russian puts its word after the number.
const DISC_WORDS =
  '(?:cd|dis[ck]|dvd(?![ ._-]?[59]))[ ._-]?|(?<!^)(?=\\d серия)';
const PART_AFTER_YEAR = partPattern(
  `${DISC_WORDS}|(?:part|pt|side)[ ._-]?|(?=\\d ?of ?\\d)`,
);
// With no year to end the title, "Part 2" is a sequel and "part2" is a piece.
const PART_ANYWHERE = partPattern(`${DISC_WORDS}|part|pt`);

/** `{ partNo, remainder }` of a name that may be one piece of several. */
export function takePart(text, { isPastTitle }) {
  const match = (isPastTitle ? PART_AFTER_YEAR : PART_ANYWHERE).exec(text);
  if (!match) {
    return { partNo: null, remainder: text };
  }
  return {
    partNo: Number(match[1]) || numberOfLetter(match[1]),
    remainder: text.replace(match[0], ''),
  };
}

/** What tells this version from others: the owner's own words, or its tags. */
export function labelOf(rest, edition) {
  // Radarr puts its row of tags after a dash too, as in " - [Bluray-1080p][x264]".
  const isSetApart = /^\s+[-–] /.test(rest) && !rest.includes('][');
  const isOwnLabel = isSetApart || !hasReleaseTag(rest);
  const words = isOwnLabel
    ? toWords(rest.replace(/[[\](){}]/g, ' '))
    : describeTags(rest);
  return [edition, words].filter(Boolean).join(' ') || null;
}
