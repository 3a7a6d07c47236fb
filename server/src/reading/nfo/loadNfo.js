import { LRUCache } from 'lru-cache';
import { reasonFor } from '../../locations/failures';
import { decodeText } from '../decodeText';
import { isFaultOfFile, readSidecar } from '../readSidecar';
import { nfoDetails } from './nfoDetails';
import { parseNfo } from './parseNfo';

// Every episode asks for its series' file, and every track for its album's.
const recent = new LRUCache({ max: 16 });

/** What an NFO file's bytes say, or null where they are not meant for us. */
export function readNfo(bytes, rootName) {
  const elements = parseNfo(decodeText(bytes), rootName);
  return elements.length > 0 ? nfoDetails(elements) : null;
}

async function loadOne(file, rootName, open) {
  const bytes = await readSidecar(file, open);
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
      if (!isFaultOfFile(error)) {
        throw error;
      }
      const message = `This NFO file was skipped. ${reasonFor(error)}`;
      warnings.push({ path: file.path, message });
    }
  }
  return {};
}
