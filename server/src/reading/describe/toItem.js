import isString from 'lodash/isString';
import pickBy from 'lodash/pickBy';
import { firstStated, statedDetails } from '../statedDetails';

/** An item's facts, with their defaults. Unlike details, they can't be corrected. */
const BLANK_FACTS = {
  kind: null,
  matchKey: null,
  artists: [],
  durationSec: null,
  hdr: false,
  takenAt: null,
  width: null,
  height: null,
  cameraMeta: null,
  folder: null,
  artwork: {},
};

const FILE_FACTS = Object.keys(BLANK_FACTS);

/** The indexer adds the facts that depend on other files. */
export const SCANNED_FACTS = [
  ...FILE_FACTS,
  'parentId',
  'extraOf',
  'artistIds',
  'isArtistGuessed',
];

/** An item as its file has it, each field from the first candidate that states it. */
export function toItem(...candidates) {
  const facts = { ...BLANK_FACTS, ...firstStated(FILE_FACTS, candidates) };
  return {
    ...facts,
    // The top of a source is '', which is no blank here.
    folder: candidates.find(each => isString(each.folder))?.folder ?? null,
    artwork: pickBy(facts.artwork),
    origins: { file: statedDetails(...candidates), nfo: {} },
  };
}

/** Adds what an NFO file says, which is kept apart from what the file says. */
export const withNfo = (item, nfo) => ({
  ...item,
  addedAt: nfo.addedAt ?? null,
  origins: { ...item.origins, nfo: statedDetails(nfo) },
});
