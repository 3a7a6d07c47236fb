import { UnreadableFile } from '../unreadableFile';
import { readIndex } from '../../formats/mp4Boxes';
import { readDng } from './readDng';

const INDEX_HEAD_BYTES = 32 * 1024;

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
  const index = await readIndex(file, INDEX_HEAD_BYTES);
  return [await exifIn(index, 'CMT2'), await exifIn(index, 'CMT1')];
}
