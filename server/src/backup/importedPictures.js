// Imported pictures can run to gigabytes. A new backup holds them all, so that it is
// whole by itself, and the older ones then give up those that it holds.
import fs from 'node:fs/promises';
import path from 'node:path';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import { isDiskFull } from '../core/failures';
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

const manifestOf = ({ file }) =>
  readManifest(file).catch(() => ({ pictures: [], usedPictures: [] }));

const picturesHeldBy = async backup => (await manifestOf(backup)).pictures;

const lackingAmong = async (pictures, config) =>
  difference(pictures, await listImportedPictures(config.dataPath()));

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

/**
 * Those of the `surplus` backups that can go. One has to stay while it holds a picture
 * that a `kept` one uses and that is not `heldElsewhere`.
 */
export async function removableAmong({ kept, surplus }, heldElsewhere) {
  const manifests = await Promise.all(kept.map(manifestOf));
  const needed = difference(
    manifests.flatMap(manifest => manifest.usedPictures),
    heldElsewhere,
  );
  // One that can't be read just now may hold any of them.
  const manifestOrAll = ({ file }) =>
    readManifest(file).catch(() => ({ pictures: needed }));
  const held = await Promise.all(surplus.map(manifestOrAll));
  return surplus.filter(
    (_, n) => intersection(held[n].pictures, needed).length === 0,
  );
}

/** The pictures of a backup that the data folder lacks. */
export const picturesToRestore = async (backup, config) =>
  lackingAmong(await picturesHeldBy(backup), config);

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

const takePicturesFrom = (backup, pictures, { config, signal }) =>
  inWorkFolder(config.dataPath('restoring-pictures'), async folder => {
    await unpack(backup.file, folder, { pictures, signal });
    await movePicturesIn(folder, config);
  });

/**
 * Fetches those of the `wanted` pictures that the data folder lacks from the backups in
 * `folders`. A damaged backup is passed over, since another may hold them too.
 */
export async function fetchPictures(wanted, folders, { config, log, signal }) {
  let lacking = await lackingAmong(wanted, config);
  for (const backup of lacking.length > 0 ? await findBackups(folders) : []) {
    const pictures = intersection(lacking, await picturesHeldBy(backup));
    if (pictures.length === 0) {
      continue;
    }
    try {
      await takePicturesFrom(backup, pictures, { config, signal });
    } catch (err) {
      if (isDiskFull(err) || signal?.aborted) {
        throw err;
      }
      log.warn({ err }, `Can't take pictures from ${backup.name}`);
    }
    lacking = await lackingAmong(wanted, config);
  }
}

/** Removes the pictures that a restore could not find from their items, and counts them. */
export async function forgetLostPictures({ config, database, log }) {
  const lost = await lackingAmong(await picturesInUse(database), config);
  if (lost.length > 0) {
    log.warn(`No backup at hand holds ${lost.length} of the imported pictures`);
    await forgetPictures(database, lost);
  }
  return lost.length;
}
