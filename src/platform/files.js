import * as disk from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { noSpaceError } from './createTransfers';

/** An iOS update can move this folder, so its path is never stored. */
export const PRIVATE_FOLDER = `${disk.DocumentDirectoryPath}/porchlight`;

export const absolutePathOf = path => `${PRIVATE_FOLDER}/files/${path}`;

/** For iOS. On Android the manifest turns backups off. */
export const keepOutOfBackups = () =>
  disk.mkdir(PRIVATE_FOLDER, { NSURLIsExcludedFromBackupKey: true });

async function size(path) {
  const file = absolutePathOf(path);
  return (await disk.exists(file)) ? (await disk.stat(file)).size : null;
}

async function remove(path) {
  if (await disk.exists(absolutePathOf(path))) {
    await disk.unlink(absolutePathOf(path));
  }
}

/** Clears the way for a new file, and gives its absolute path. */
async function makeRoomFor(path) {
  const file = absolutePathOf(path);
  await remove(path);
  await disk.mkdir(file.slice(0, file.lastIndexOf('/')));
  return file;
}

async function append(from, to) {
  const expectedBytes = (await size(to)) + (await size(from));
  await BlobUtil.fs.appendFile(absolutePathOf(to), absolutePathOf(from), 'uri');
  // On iOS the library reports success even when the disk fills up.
  if ((await size(to)) < expectedBytes) {
    throw noSpaceError();
  }
}

// Android keeps about this much for the system, and the library counts it as free.
const ANDROID_RESERVED_BYTES = 160e6;

async function freeBytes() {
  const { freeSpace } = await disk.getFSInfo();
  const reservedBytes = Platform.OS === 'android' ? ANDROID_RESERVED_BYTES : 0;
  return Math.max(0, freeSpace - reservedBytes);
}

export const files = {
  urlOf: path =>
    `file://${absolutePathOf(path)
      .split('/')
      .map(encodeURIComponent)
      .join('/')}`,
  size,
  remove,
  append: (from, to) => append(from, to).catch(blameFullDisk),
  readText: path => disk.readFile(absolutePathOf(path)),
  writeText: async (path, text) =>
    disk.writeFile(await makeRoomFor(path), text).catch(blameFullDisk),
  move: async (from, to) =>
    disk.moveFile(absolutePathOf(from), await makeRoomFor(to)),
  freeBytes,
};

const NEARLY_FULL_BYTES = 20e6;

/** Rethrows a failed write. The libraries don't say when a full disk caused it. */
export async function blameFullDisk(error) {
  throw (await freeBytes()) < NEARLY_FULL_BYTES ? noSpaceError() : error;
}
