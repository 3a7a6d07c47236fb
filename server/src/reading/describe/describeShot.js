import { folderOf } from '../../core/paths';
import { localClockTime } from '../clockTimes';
import { timeIn } from '../names/dates';
import { filePicture, framePicture } from '../pictures';
import { loadTakenMs } from '../takeout';
import { yearIn } from '../text';
import { nfoIn, photoHeaderOf, videoHeaderOf } from './readers';
import { toItem, withNfo } from './toItem';

const HOUR_MS = 3_600_000;
const WIDEST_ZONE_MS = 15 * HOUR_MS;
// A camera whose clock was never set writes the start of 1904 or 1970.
const EARLIEST_SET_CLOCK_MS = Date.UTC(1971, 0);

const hasTimeOfDay = clockTime => clockTime && !clockTime.endsWith('T00:00:00');

/**
 * A timestamp does not say in which time zone the camera was. If `likelyTime` differs
 * from it by no more than a zone can, that is what the camera's clock showed.
 */
function clockTimeAt(momentMs, likelyTime) {
  const agrees =
    hasTimeOfDay(likelyTime) &&
    Math.abs(Date.parse(`${likelyTime}Z`) - momentMs) < WIDEST_ZONE_MS;
  return agrees ? likelyTime : localClockTime(momentMs);
}

/** Google's time wins over the file's own, since the owner may have corrected it. */
async function timeTaken(ownTime, input) {
  const { file, sidecars } = input;
  const takenMs =
    sidecars.takeout && (await loadTakenMs(sidecars.takeout, input));
  return takenMs
    ? clockTimeAt(takenMs, ownTime)
    : ownTime ?? localClockTime(file.modifiedMs);
}

const shotAt = (takenAt, { path }) => ({
  matchKey: path.normalize('NFC'),
  folder: folderOf(path),
  takenAt,
  year: yearIn(takenAt),
});

export async function describePhoto(input) {
  const { name, file } = input;
  const header = await photoHeaderOf(input);
  const ownTime = header.takenAt ?? name.takenAt ?? header.savedAt;
  const takenAt = await timeTaken(ownTime, input);
  const artwork = { primary: filePicture(file) };
  return { item: toItem(shotAt(takenAt, file), { artwork }, name, header) };
}

/** A container's creation time is in UTC, so a name may know the clock better. */
export function timeInTags({ tags, createdMs }, timeInName) {
  if (hasTimeOfDay(tags.shotAt) || !(createdMs > EARLIEST_SET_CLOCK_MS)) {
    return tags.shotAt;
  }
  const created = clockTimeAt(createdMs, timeInName);
  const isOtherDay =
    tags.shotAt && tags.shotAt.slice(0, 10) !== created.slice(0, 10);
  return isOtherDay ? tags.shotAt : created;
}

/** An NFO file's date wins. So does its bare year, over a time in another year. */
function correctedBy({ premiered, year }, found, { sidecars, warnings }) {
  const stated = timeIn(premiered ?? '');
  if (premiered && !stated && premiered !== String(year)) {
    warnings.push({
      path: sidecars.nfos[0].path,
      message: `The day in "${premiered}" is unclear. Write it like 1994-12-31.`,
    });
  }
  const isOtherYear = year && year !== yearIn(found);
  return stated ?? (isOtherYear ? localClockTime(new Date(year, 0)) : found);
}

export async function describeHomeVideo(input) {
  const { name, file, sidecars } = input;
  const header = await videoHeaderOf(input);
  const nfo = await nfoIn(sidecars.nfos, 'movie', input);
  const { make, model } = header.tags;
  const ownTime = timeInTags(header, name.takenAt) ?? name.takenAt;
  const found = await timeTaken(ownTime, input);
  const takenAt = correctedBy(nfo, found, input);
  const own = {
    ...shotAt(found, file),
    takenAt,
    cameraMeta: make || model ? { make, model } : null,
    artwork: { primary: filePicture(sidecars.thumb) ?? framePicture(file) },
  };
  const year = nfo.year || nfo.premiered ? yearIn(takenAt) : null;
  const item = toItem(own, header.tags, name, header);
  return { item: withNfo(item, { ...nfo, year }) };
}
