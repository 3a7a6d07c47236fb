import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const BLOCK_BYTES = 512;
export const LINUX_FUSE = 0x65735546;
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

const kindOfDrive = file =>
  fs.promises.statfs(file).then(
    ({ type }) => type,
    () => null,
  );

/** Some FUSE drivers report no blocks for any file. */
async function mayBeFuse(file) {
  const kind = await kindOfDrive(file);
  // macOS gives FUSE no fixed number, so any drive unlike its own disk may be one.
  return process.platform === 'linux'
    ? kind === LINUX_FUSE
    : kind !== (await kindOfDrive(os.tmpdir()));
}

/**
 * Whether the drive `dev` of a source's file counts blocks at all. One that may be
 * FUSE has to show a file that has some. Windows works them out from the size.
 */
export const countsBlocks = async ({ root, file, dev }) =>
  process.platform === 'win32' ||
  !(await mayBeFuse(file)) ||
  holdsFileWithBlocks(root, dev);
