import { clockTimeIn, localClockTime } from '../clockTimes';
import { yearIn } from '../text';
import { findMonth, timeIn } from './dates';

// Chat apps name a picture by the milliseconds since 1970.
const MOMENT = /(?<![\da-z])1[2-9]\d{11}(?![\da-z])/i;

function momentIn(stem) {
  const momentMs = Number(MOMENT.exec(stem)?.[0]);
  return momentMs < Date.now() ? localClockTime(momentMs) : null;
}

/** A date may also be spread over folders, as in "2011/07/04", or be a month. */
function timeInFolders(folders) {
  const path = folders.join('/');
  const month = findMonth(path.normalize('NFC'));
  return (
    folders.map(timeIn).findLast(Boolean) ??
    clockTimeIn(path) ??
    (month && localClockTime(month))
  );
}

function readShotName(kind, { folders, stem }) {
  const takenAt = timeIn(stem) ?? momentIn(stem) ?? timeInFolders(folders);
  return { kind, title: stem.normalize('NFC'), year: yearIn(takenAt), takenAt };
}

export const readPhotoName = parts => readShotName('photo', parts);

export const readHomeVideoName = parts => readShotName('homevideo', parts);
