import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { writeWhole } from '../core/writeWhole';
import { remove } from '../core/files';
import { KEY_FILE } from '../core/keys';

const SINGLE_FILES = [KEY_FILE, 'yt-dlp.conf'];
const PICTURES_FOLDER = 'chosen-artwork';
// Half-written uploads, and what file managers leave behind, have other names.
export const PICTURE_NAME = /^[\w-]+$/;

export async function listPictures(folder) {
  const names = existsSync(folder) ? await fs.readdir(folder) : [];
  return names.filter(name => PICTURE_NAME.test(name));
}

/** The files of a data folder that every backup holds, with forward slashes. */
export async function listDataFiles(dataDir) {
  const isThere = name => existsSync(path.join(dataDir, name));
  const pictures = await listPictures(path.join(dataDir, PICTURES_FOLDER));
  return [
    ...SINGLE_FILES.filter(isThere),
    ...pictures.map(name => `${PICTURES_FOLDER}/${name}`),
  ];
}

/** Only their owner can read the copies. With `flush` they outlive a power cut. */
export async function copyDataFiles(names, { from, to, flush }) {
  for (const name of names) {
    const bytes = await fs.readFile(path.join(from, name));
    await writeWhole(path.join(to, name), bytes, { flush, mode: 0o600 });
  }
}

/** Runs `work(folder)` on an empty folder that only its owner can enter, and removes it. */
export async function inWorkFolder(folder, work) {
  await remove(folder);
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  return work(folder).finally(() => remove(folder));
}
