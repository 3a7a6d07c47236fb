import { reasonFor } from '../core/locationErrors';
import { nameOf } from '../core/paths';
import { isPlausibleYear } from './names/titles';
import { isFaultOfFile, readSidecar, warningFor } from './readSidecar';

// Google Takeout dates its files by the export, and puts the time at which each
// was taken in a JSON file beside it.

const MAX_STEM_CHARS = 46;
const PARTS_OF_NAME = /^(.*?)(?:-edited)?(\(\d+\))?(\.\w+)$/s;

/** "IMG(1).jpg" has "IMG.jpg(1).json", and an edited copy shares its original's. */
export function findTakeoutFile({ path, folder }) {
  if (folder.all('json').length === 0) {
    return undefined;
  }
  const name = nameOf(path);
  const [, original, counter = '', extension] = PARTS_OF_NAME.exec(name);
  const cut = stem => stem.slice(0, MAX_STEM_CHARS);
  const stems = ['.supplemental-metadata', ''].flatMap(ending => [
    cut(`${original}${extension}${ending}`) + counter,
    cut(`${name}${ending}`),
  ]);
  return folder.named('json', stems)[0];
}

/** When a Takeout file says its shot was taken, or null. A bad one is a warning. */
export async function loadTakenMs(file, { open, warnings }) {
  try {
    const text = new TextDecoder().decode(await readSidecar(file, open));
    const details = JSON.parse(text);
    const takenMs = Number(details?.photoTakenTime?.timestamp) * 1000;
    return isPlausibleYear(new Date(takenMs).getFullYear()) ? takenMs : null;
  } catch (error) {
    const isBroken = error instanceof SyntaxError;
    if (!isBroken && !isFaultOfFile(error)) {
      throw error;
    }
    const reason = isBroken ? 'It is not valid JSON.' : reasonFor(error);
    const message = `The date in this file was skipped. ${reason}`;
    warnings.push(warningFor(file, message, error));
    return null;
  }
}
