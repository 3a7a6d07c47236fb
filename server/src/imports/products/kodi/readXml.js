import fs from 'node:fs';
import { decodeXml } from '../../../core/decodeText';
import { parseElements } from '../../../reading/nfo/elements';
import { UnreadableFile } from '../../../reading/unreadableFile';
import { importProblem } from '../../importProblem';

export const NO_ELEMENT = { children: [] };

function wholeRootIn(text, rootName) {
  try {
    return parseElements(text).find(
      ({ name, isClosed }) => name === rootName && isClosed,
    );
  } catch (error) {
    if (error instanceof UnreadableFile) {
      return null;
    }
    throw error;
  }
}

/** The root element of one of Kodi's XML files, or an empty one if there is no file. */
export function readXml(file, rootName, { skipsDamaged = false } = {}) {
  if (!fs.existsSync(file)) {
    return NO_ELEMENT;
  }
  const root = wholeRootIn(decodeXml(fs.readFileSync(file)), rootName);
  if (!root && !skipsDamaged) {
    throw importProblem(
      `"${file}" is damaged: it has no complete <${rootName}> element. Restore it from a backup, or delete it, and try again.`,
    );
  }
  return root ?? NO_ELEMENT;
}
