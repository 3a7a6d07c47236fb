import { LRUCache } from 'lru-cache';
import { isLocationError, reasonFor } from '../../core/locationErrors';
import { AGE_UNTIL_READ } from '../ageRatings';
import { decodeXml } from '../../core/decodeText';
import { isFaultOfFile, readSidecar, warningFor } from '../readSidecar';
import { nfoDetails } from './nfoDetails';
import { linkedIdsIn } from './nfoIds';
import { parseNfo } from './parseNfo';

const ROOTS_WITH_RATINGS = ['movie', 'tvshow', 'episodedetails'];
// The notes beside an episode link to its series, not to the episode.
const ROOTS_WITH_LINKS = ['movie', 'tvshow'];

// Every episode asks for its series' file, and every track for its album's.
const recent = new LRUCache({ max: 16 });

/**
 * What an NFO file's bytes say, or null where they are not meant for us. A file with
 * no XML may still link to its title's page, and then gives `{ linkedIds }` alone.
 */
export function readNfo(bytes, rootName) {
  const text = decodeXml(bytes);
  const elements = parseNfo(text, rootName);
  if (elements.length > 0) {
    return nfoDetails(elements);
  }
  const linkedIds = ROOTS_WITH_LINKS.includes(rootName)
    ? linkedIdsIn(text)
    : [];
  return linkedIds.length > 0 ? { linkedIds } : null;
}

async function loadOne(file, rootName, open) {
  const bytes = await readSidecar(file, open);
  const key = `${rootName}:${file.path}`;
  if (!recent.get(key)?.bytes.equals(bytes)) {
    recent.set(key, { bytes, details: readNfo(bytes, rootName) });
  }
  return recent.get(key).details;
}

/**
 * The details in the first of these files that has any. A bad one adds a warning. One
 * that would not open may hold any age rating, so it hides its video from children.
 */
export async function loadNfo(files, rootName, { open, warnings }) {
  let linked = {};
  let untilRead = {};
  for (const file of files) {
    try {
      const details = await loadOne(file, rootName, open);
      if (details?.linkedIds) {
        linked = { databaseIds: details.linkedIds, ...linked };
      } else if (details) {
        return { ...details, ...untilRead };
      }
    } catch (error) {
      if (!isFaultOfFile(error)) {
        throw error;
      }
      let message = `This NFO file was skipped. ${reasonFor(error)}`;
      if (isLocationError(error) && ROOTS_WITH_RATINGS.includes(rootName)) {
        untilRead = { minAge: AGE_UNTIL_READ };
        message += ' Its video may be hidden from profiles with an age limit.';
      }
      warnings.push(warningFor(file, message, error));
    }
  }
  return { ...linked, ...untilRead };
}
