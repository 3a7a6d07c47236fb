import { formatCount } from '../../contract/wording/formatText';

const twoDigits = number => String(number).padStart(2, '0');

/** A player's clock: "0:07", "20:00", "1:52:09". */
export function formatClock(totalSec) {
  const wholeSec = Number.isFinite(totalSec)
    ? Math.max(0, Math.floor(totalSec))
    : 0;
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = twoDigits(wholeSec % 60);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** The clock that counts down, and ticks together with the position's: "−3:05". */
export const formatClockLeft = (positionSec, durationSec) =>
  `−${formatClock(Math.floor(durationSec) - Math.floor(positionSec))}`;

function roundedParts(totalSec) {
  if (!(totalSec > 0)) {
    return [];
  }
  if (Math.round(totalSec) < 60) {
    const count = Math.max(1, Math.round(totalSec));
    return [{ count, symbol: 's', word: 'second' }];
  }
  const minutes = Math.round(totalSec / 60);
  return [
    { count: Math.floor(minutes / 60), symbol: 'h', word: 'hour' },
    { count: minutes % 60, symbol: 'min', word: 'minute' },
  ].filter(part => part.count > 0);
}

/** A running time: "45 s", "18 min", "1 h 52 min". Empty when unknown. */
export function formatDuration(totalSec) {
  return roundedParts(totalSec)
    .map(({ count, symbol }) => `${count} ${symbol}`)
    .join(' ');
}

/** A running time for a screen reader: "1 hour 52 minutes". */
export function speakDuration(totalSec) {
  return roundedParts(totalSec)
    .map(({ count, word }) => formatCount(count, word))
    .join(' ');
}
