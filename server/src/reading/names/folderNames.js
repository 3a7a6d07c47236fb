import { takePart } from './versions';

const GROUPING_WORDS = [
  'tv|shows?|series|serien|television|movies?|films?|videos?|media|library',
  'downloads?|complete[d]?|incoming|torrents?|unsorted|misc|new|old|archive',
  'recordings?|recorded|watch(?:ed|ing)?|unwatched|to|my|all|stuff|others?',
  'kids|children|family|anime|animation|cartoons|documentar(?:y|ies)|docs',
  'comed(?:y|ies)|dramas?|crime|action|sci-?fi|fantasy|horror|reality|westerns',
  'sitcoms|sports?|foreign|classics|hd|sd|uhd|4k|720p|1080p|2160p',
].join('|');
const GROUPING = new RegExp(
  `^[\\W_]*(?:(?:${GROUPING_WORDS})(?:[ ._-]+|$))+$`,
  'i',
);
const ALPHABET = /^(?:[a-z#]|[a-z]-[a-z]|0-9)$/i;
const DISC_STRUCTURE = /^(?:video_ts|bdmv|stream)$/i;

/** A folder that sorts things, such as "Kids TV", and is not named after one. */
export const isGroupingFolder = name =>
  ALPHABET.test(name) || (!/[^\p{ASCII}]/u.test(name) && GROUPING.test(name));

/** The number of a folder called just "CD2" or "Disc 2", or null. */
export function discNumberOf(name) {
  const { partNo, remainder } = takePart(name, { isPastTitle: true });
  return remainder === '' ? partNo : null;
}

/** A folder that is a disc, or a part of one. */
export const isDiscFolder = name =>
  DISC_STRUCTURE.test(name) || discNumberOf(name) !== null;
