import fs from 'node:fs';
import path from 'node:path';
import { isHidden, isIgnoredFolder } from '../../reading/junkFiles';

const DRIVE_LETTERS = [...'CDEFGHIJKLMNOPQRSTUVWXYZ'];

// Windows begins the names of its own folders with "$".
const isOffered = name => !name.startsWith('$') && !isIgnoredFolder(name);

function isFolder(parent, entry) {
  if (!entry.isSymbolicLink()) {
    return entry.isDirectory();
  }
  try {
    return fs.statSync(path.join(parent, entry.name)).isDirectory();
  } catch {
    return false;
  }
}

/** The names of the folders in an absolute path. */
export const browseFolder = ({ folder, withHidden }) =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => isOffered(name) || (withHidden && isHidden(name)))
    .filter(entry => isFolder(folder, entry))
    .map(entry => entry.name)
    .sort(new Intl.Collator('en', { numeric: true }).compare);

/** The drives of Windows, or the places where other systems mount theirs. */
export function listDrives() {
  const candidates =
    process.platform === 'win32'
      ? DRIVE_LETTERS.map(letter => `${letter}:\\`)
      : ['/Volumes', '/media', '/run/media', '/mnt', '/srv', '/'];
  return candidates.filter(candidate => fs.existsSync(candidate));
}

/** Where a folder really is. Fails unless it can be listed. */
export function resolveFolder({ folder }) {
  fs.opendirSync(folder).closeSync();
  // The native call settles letter case too, but fails on Windows' virtual drives.
  return process.platform === 'win32'
    ? fs.realpathSync(folder)
    : fs.realpathSync.native(folder);
}
