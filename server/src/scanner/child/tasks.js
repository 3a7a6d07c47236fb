import os from 'node:os';
import { Readable } from 'node:stream';
import { createLocation } from '../../locations/createLocation';
import { readFile } from './readFile';
import { Walk } from './walk';

export { browseFolder, listDrives, resolveFolder } from './browse';
export { listOtherDisks } from './otherDisks';

// Reading from another host is mostly waiting.
const HOSTED_FILES_AT_ONCE = 4;

// A walk takes several calls, all to the same process.
let walk;

export async function startWalk({ source, within }, onProgress) {
  const location = await createLocation(source.location);
  const { type, hasFiles } = source;
  walk = new Walk(location, { type, hasFiles, within, onProgress });
}

/** The page, or else the error, says how many requests the walk has been billed. */
export async function nextPage() {
  const bill = () => ({ billedRequests: walk.location.billedRequests ?? 0 });
  try {
    return { ...(await walk.nextPage()), ...bill() };
  } catch (error) {
    throw Object.assign(error, bill());
  }
}

export async function checkSource({ source }, onProgress) {
  const location = await createLocation(source.location);
  await location.list('', onProgress);
}

export async function readFiles({ source, files, isBackground }, onProgress) {
  if (isBackground) {
    os.setPriority(os.constants.priority.PRIORITY_LOW);
  }
  const location = await createLocation(source.location);
  const readOne = async file => {
    const reading = await readFile(location, source.type, file);
    onProgress();
    return reading;
  };
  const concurrency = location.isHosted ? HOSTED_FILES_AT_ONCE : 1;
  return Readable.from(files).map(readOne, { concurrency }).toArray();
}
