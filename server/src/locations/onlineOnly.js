import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const BLOCK_BYTES = 512;
const MOST_ENTRIES_SEARCHED = 500;

/**
 * OneDrive, iCloud Drive and Dropbox leave an online-only file its size, and no
 * blocks. NTFS reports none for an ordinary file that is smaller than one block.
 */
export const takesNoRoom = ({ blocks, size }) =>
  blocks === 0 && size >= BLOCK_BYTES;

async function* statsBelow(folder) {
  for (const name of await fs.promises.readdir(folder).catch(() => [])) {
    const entry = path.join(folder, name);
    const stats = await fs.promises.lstat(entry).catch(() => null);
    yield stats;
    if (stats?.isDirectory()) {
      yield* statsBelow(entry);
    }
  }
}

async function holdsFileWithBlocks(root, dev) {
  let searched = 0;
  for await (const stats of statsBelow(root)) {
    if (stats?.isFile() && stats.dev === dev && stats.blocks > 0) {
      return true;
    }
    searched += 1;
    if (searched === MOST_ENTRIES_SEARCHED) {
      break;
    }
  }
  return false;
}

// The temporary folder stands for the computer's own disk.
async function isLikeOwnDisk(file) {
  const [drive, own] = await Promise.all(
    [file, os.tmpdir()].map(each => fs.promises.statfs(each).catch(() => null)),
  );
  return drive !== null && drive.type === own?.type;
}

/**
 * Whether the drive `dev` of a source's file counts blocks at all. Some FUSE drivers
 * and shares report none for any file, so a drive of an unfamiliar kind has to show
 * one file that has some. Windows' drivers work them out from the size.
 */
export const countsBlocks = async ({ root, file, dev }) =>
  process.platform === 'win32' ||
  (await isLikeOwnDisk(file)) ||
  holdsFileWithBlocks(root, dev);
