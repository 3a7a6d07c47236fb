import { topBoxesOf } from '../headers/topBoxes';
import { UnreadableFile } from '../unreadableFile';
import { readDng } from './readDng';

const INDEX_HEAD_BYTES = 32 * 1024;

async function readIndexHead(file) {
  for await (const { type, start } of topBoxesOf(file)) {
    if (type === 'moov') {
      return file.read(start, INDEX_HEAD_BYTES);
    }
  }
  return Buffer.alloc(0);
}

async function exifIn(index, boxName) {
  const at = index.indexOf(`${boxName}II*`);
  const block = index.subarray(at < 0 ? index.length : at + boxName.length);
  const read = (start, length) => block.subarray(start, start + length);
  return readDng({ read }).catch(error => {
    if (error instanceof UnreadableFile) {
      return null;
    }
    throw error;
  });
}

/** Canon keeps two blocks of Exif at the start of a .CRM or .MP4 file's index. */
export async function readCanonExif(file) {
  const index = await readIndexHead(file);
  return [await exifIn(index, 'CMT2'), await exifIn(index, 'CMT1')];
}
