import padStart from 'lodash/padStart';
import {
  MINUTES_A_DAY,
  minutesOf,
  spansOf,
} from '../../../../../contract/channelBlocks';
import { formatCameraTime } from '../../../../utils/formatDate';

// A block's times are readings of the channel's clock, and belong to no date or zone.

const HOUR_FACE = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  timeZone: 'UTC',
});

export const twoDigits = number => padStart(String(number), 2, '0');

/** 450 is "07:30". Minutes past midnight go round to the next day. */
export function timeOf(minutes) {
  const ofDay = minutes % MINUTES_A_DAY;
  return `${twoDigits(Math.floor(ofDay / 60))}:${twoDigits(ofDay % 60)}`;
}

/** Keeps a line from breaking inside "7:30 PM" or "5 items". */
export const unbroken = text => text.replaceAll(' ', '\u00a0');

/** "19:30" as the phone writes it: "7:30 PM" or "19:30". */
export const formatTime = time =>
  unbroken(formatCameraTime(`1970-01-01T${timeOf(minutesOf(time))}:00`));

/** 19 as the phone writes it: "7 PM" or "19". */
export const formatHour = hour => HOUR_FACE.format(Date.UTC(1970, 0, 1, hour));

export function lengthMinOf({ from, to }) {
  const [{ fromMin, toMin }] = spansOf({ days: [1], from, to });
  return toMin - fromMin;
}

/** Whether a block goes on after midnight. */
export const endsNextDay = block =>
  minutesOf(block.from) + lengthMinOf(block) > MINUTES_A_DAY;

/** A block's times once it starts at `from`. A start that passes the end takes the end along. */
export function startingAt(block, from) {
  const endMin = minutesOf(block.from) + lengthMinOf(block);
  const passesEnd = minutesOf(from) >= endMin;
  return {
    from,
    to: passesEnd ? timeOf(minutesOf(from) + lengthMinOf(block)) : block.to,
  };
}
