import fs from 'node:fs';
import path from 'node:path';
import { browseFolder, listDrives } from './browse';

// Desktops mount a drive as deep as /media/<account>/<drive>.
const MOUNT_DEPTH = 2;
// Linux's number for a file system that lies in memory.
const TMPFS = 0x01021994;
// This leaves out boot and recovery partitions.
const LEAST_FREE_BYTES = 1e9;

/** The places where disks are mounted. Other devices under / are the system's own. */
const usualPlaces = () => listDrives().filter(place => place !== '/');

function disksAt(folder, ownDevice, depth) {
  try {
    const { type, bavail, bsize } = fs.statfsSync(folder);
    if (fs.statSync(folder).dev !== ownDevice && type !== TMPFS) {
      fs.accessSync(folder, fs.constants.W_OK);
      return [{ path: folder, freeBytes: bavail * bsize }];
    }
    return (depth > 0 ? browseFolder({ folder }) : []).flatMap(name =>
      disksAt(path.join(folder, name), ownDevice, depth - 1),
    );
  } catch {
    return [];
  }
}

/** `[{ path, freeBytes }]` of the disks that can be written to, besides the one that holds `folder`. */
export function listOtherDisks({ folder, places = usualPlaces() }) {
  const depth = process.platform === 'win32' ? 0 : MOUNT_DEPTH;
  return places
    .flatMap(place => disksAt(place, fs.statSync(folder).dev, depth))
    .filter(disk => disk.freeBytes >= LEAST_FREE_BYTES);
}
