import { LRUCache } from 'lru-cache';
import { isAway, isLocationError, reasonFor } from '../../locations/failures';
import { decodeText } from '../decodeText';
import { withFile } from '../headers/openFile';
import { UnreadableFile } from '../unreadableFile';
import { nfoDetails } from './nfoDetails';
import { parseNfo } from './parseNfo';

const MAX_NFO_MB = 2;

// Every episode asks for its series' file, and every track for its album's.
const recent = new LRUCache({ max: 16 });

/** What an NFO file's bytes say, or null where they are not meant for us. */
export function readNfo(bytes, rootName) {
  const elements = parseNfo(decodeText(bytes), rootName);
  return elements.length > 0 ? nfoDetails(elements) : null;
}

async function loadOne(file, rootName, open) {
  if (file.size > MAX_NFO_MB * 1024 * 1024) {
    throw new UnreadableFile(`It is larger than ${MAX_NFO_MB} MB.`);
  }
  const bytes = await withFile(open, file, ({ read }) => read(0, file.size));
  const key = `${rootName}:${file.path}`;
  if (!recent.get(key)?.bytes.equals(bytes)) {
    recent.set(key, { bytes, details: readNfo(bytes, rootName) });
  }
  return recent.get(key).details;
}

/** The details in the first of these files that has any. A bad one is a warning. */
export async function loadNfo(files, rootName, { open, warnings }) {
  for (const file of files) {
    try {
      const details = await loadOne(file, rootName, open);
      if (details) {
        return details;
      }
    } catch (error) {
      const isOwnFault =
        error instanceof UnreadableFile ||
        (isLocationError(error) && !isAway(error));
      if (!isOwnFault) {
        throw error;
      }
      const message = `This NFO file was skipped. ${reasonFor(error)}`;
      warnings.push({ path: file.path, message });
    }
  }
  return {};
}
