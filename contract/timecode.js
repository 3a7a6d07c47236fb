const MINUTES_IN_DAY = 24 * 60;
// A player reports a frame's time rounded to the millisecond.
const ROUNDING_SEC = 0.001;

/**
 * Drop-frame timecode keeps up with the clock by skipping the first `dropped`
 * numbers of every minute but each tenth.
 */
const framesBefore = (minutes, { perSec, dropped }) =>
  minutes * 60 * perSec - dropped * (minutes - Math.floor(minutes / 10));

function labelOf(frameNo, count) {
  const { perSec, dropped } = count;
  const tenMinutes = framesBefore(10, count);
  const intoTen = Math.max(0, (frameNo % tenMinutes) - dropped);
  const minutes =
    10 * Math.floor(frameNo / tenMinutes) +
    Math.floor(intoTen / (60 * perSec - dropped));
  const frames = frameNo - framesBefore(minutes, count);
  return [minutes / 60, minutes % 60, frames / perSec, frames % perSec].map(
    field => String(Math.floor(field)).padStart(2, '0'),
  );
}

/**
 * The camera's timecode at a second of a clip, or null where it recorded none.
 * A semicolon before the frames marks it as drop-frame.
 */
export function timecodeAt(cameraMeta, positionSec) {
  const { timecode, frameRate } = cameraMeta ?? {};
  if (!timecode || !frameRate) {
    return null;
  }
  const perSec = Math.round(frameRate);
  const isDropFrame = timecode.includes(';') && perSec % 30 === 0;
  const count = { perSec, dropped: isDropFrame ? perSec / 15 : 0 };
  const [hours, minutes, seconds, frames] = timecode.split(/[:;]/).map(Number);
  const startNo =
    framesBefore(60 * hours + minutes, count) + seconds * perSec + frames;
  const played = Math.floor((positionSec + ROUNDING_SEC) * frameRate);
  const label = labelOf(
    (startNo + played) % framesBefore(MINUTES_IN_DAY, count),
    count,
  );
  return `${label.slice(0, 3).join(':')}${isDropFrame ? ';' : ':'}${label[3]}`;
}
