import os from 'node:os';
import { Readable } from 'node:stream';
import { createLocation } from '../../locations/createLocation';
import { readFile } from './readFile';
import { Walk } from './walk';

export { browseFolder, listDrives, resolveFolder } from './browse';
export { listOtherDisks } from './otherDisks';

// Reading from another host is mostly waiting.
const HOSTED_FILES_AT_ONCE = 4;

let walk;

/** Adds the walk's `billedRequests` so far to its page, or to its failure. */
function withBill(getPage) {
  const billed = outcome =>
    Object.assign(outcome, {
      billedRequests: walk.location.billedRequests ?? 0,
    });
  return getPage().then(billed, error => Promise.reject(billed(error)));
}

export async function startWalk({ source, within }, onProgress) {
  const location = await createLocation(source.location);
  const { type, hasFiles } = source;
  walk = new Walk(location, { type, hasFiles, within, onProgress });
  return withBill(async () => {
    await location.listAhead?.(onProgress);
    return walk.nextPage();
  });
}

export const continueWalk = () => withBill(() => walk.nextPage());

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
