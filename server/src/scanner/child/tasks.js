import os from 'node:os';
import { createLocation } from '../../locations/createLocation';
import { Walk } from './walk';

export { browseFolder, listDrives, resolveFolder } from './browse';

let walk;

export function startWalk({ source, within }, onProgress) {
  const location = createLocation(source.location);
  walk = new Walk(location, { type: source.type, within, onProgress });
  return walk.nextPage();
}

export const continueWalk = () => walk.nextPage();

export async function checkSource({ source }, onProgress) {
  await createLocation(source.location).list('', onProgress);
}

export async function readFiles({ source, files, isBackground }, onProgress) {
  if (isBackground) {
    os.setPriority(os.constants.priority.PRIORITY_LOW);
  }
  // Loaded here, since most scans find nothing to read.
  const { readFile } = require('./readFile');
  const location = createLocation(source.location);
  const readings = [];
  for (const file of files) {
    readings.push(await readFile(location, source.type, file));
    onProgress();
  }
  return readings;
}
