// Imported pictures can run to gigabytes. A new backup holds them all, so that it is
// whole by itself, and the older ones then give up those that it holds.
import fs from 'node:fs/promises';
import path from 'node:path';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import { freeBytesAt, rename } from '../core/files';
import { IMPORTED_PICTURES_FOLDER } from '../imports/details/importedPictures.service';
import {
  forgetPictures,
  picturesInUse,
} from '../imports/details/importedPictures.sql';
import { pack, readManifest, unpack } from './archive';
import { findBackups } from './backupFolder';
import { inWorkFolder, listPictures } from './dataFiles';

// The database is often on the same disk, and must not be left without room.
const SPARE_BYTES = 1e9;

const folderIn = parent => path.join(parent, IMPORTED_PICTURES_FOLDER);

/** Those in a data folder, or in the folder of an unpacked backup. */
export const listImportedPictures = parent => listPictures(folderIn(parent));

const picturesHeldBy = ({ file }) =>
  readManifest(file).then(
    manifest => manifest.pictures,
    () => [],
  );

export async function hasRoomFor(pictures, { from, to }) {
  let bytes = 0;
  for (const name of pictures) {
    const file = path.join(folderIn(from), name);
    bytes += (await fs.stat(file).catch(() => ({ size: 0 }))).size;
  }
  return (await freeBytesAt(to)) >= bytes + Math.min(bytes, SPARE_BYTES);
}

/** Writes an older backup again, without those of its pictures that are `heldElsewhere`. */
export async function shedPictures(backup, heldElsewhere, { config, signal }) {
  const held = await picturesHeldBy(backup);
  const pictures = difference(held, heldElsewhere);
  if (pictures.length === held.length) {
    return;
  }
  await inWorkFolder(config.dataPath('backing-up'), async folder => {
    const manifest = await unpack(backup.file, folder, { pictures, signal });
    await pack(folder, { ...manifest, pictures }, backup.file, { signal });
  });
}

/** The pictures of a backup that the data folder lacks. */
export const picturesToRestore = async (backup, config) =>
  difference(
    await picturesHeldBy(backup),
    await listImportedPictures(config.dataPath()),
  );

/** Moves an unpacked backup's pictures into the data folder, where they outlive a power cut. */
export async function movePicturesIn(unpacked, config) {
  const target = folderIn(config.dataPath());
  await fs.mkdir(target, { recursive: true });
  for (const name of await listImportedPictures(unpacked)) {
    const file = path.join(folderIn(unpacked), name);
    const handle = await fs.open(file, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(file, path.join(target, name));
  }
}

/**
 * Fetches the pictures that a restored library still lacks from the backups in
 * `folders`. It forgets any that none of them holds, and resolves to their count.
 */
export async function findOtherPictures({ config, database, log }, folders) {
  const inUse = await picturesInUse(database);
  const listLacking = async () =>
    difference(inUse, await listImportedPictures(config.dataPath()));
  let lacking = await listLacking();
  for (const backup of lacking.length > 0 ? await findBackups(folders) : []) {
    const pictures = intersection(lacking, await picturesHeldBy(backup));
    if (pictures.length > 0) {
      await inWorkFolder(config.dataPath('restoring-pictures'), folder =>
        unpack(backup.file, folder, { pictures }).then(
          () => movePicturesIn(folder, config),
          err => log.warn({ err }, `Can't take pictures from ${backup.name}`),
        ),
      );
      lacking = await listLacking();
    }
  }
  if (lacking.length > 0) {
    await forgetPictures(database, lacking);
  }
  return lacking.length;
}
