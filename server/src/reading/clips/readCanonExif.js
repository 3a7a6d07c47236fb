import { UnreadableFile } from '../unreadableFile';
import { readDng } from './readDng';

const MAX_BOXES = 8;
const INDEX_HEAD_BYTES = 32 * 1024;

async function readIndexHead({ read, size }) {
  let at = 0;
  for (let count = 0; count < MAX_BOXES && at + 16 <= size; count += 1) {
    const box = await read(at, 16);
    if (box.toString('latin1', 4, 8) === 'moov') {
      return read(at, INDEX_HEAD_BYTES);
    }
    const length = box.readUInt32BE(0);
    at += length === 1 ? Number(box.readBigUInt64BE(8)) : length;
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
