import dayjs from 'dayjs';
import {
  formatCount,
  joinFacts,
} from '../../../../../contract/wording/formatText';
import { formatTimeOfDay, formatWeekday } from '../../../../utils/formatDate';
import { formatDuration } from '../../../../utils/formatDuration';

const NOTES = {
  shuffle: 'Everything plays once before anything repeats.',
  sequential:
    'Episodes, tracks and what you picked play in order, and series take turns.',
  editing:
    'What is on now plays to its end, and the channel carries on from where it has got to.',
};

export const noteOn = (saved, { order }) => NOTES[saved.id ? 'editing' : order];

export const describeMatches = ({ itemCount, durationSec }) =>
  joinFacts(formatCount(itemCount, 'item'), formatDuration(durationSec));

/** "Now", "8:00 PM" or "Friday 8:00 PM". */
export function describeDayAndTime({ start }, nowMs) {
  if (!dayjs(start).isAfter(nowMs)) {
    return 'Now';
  }
  const time = formatTimeOfDay(start);
  return dayjs(start).isSame(nowMs, 'day')
    ? time
    : `${formatWeekday(start)} ${time}`;
}

/** "Ada, Ben and Pip". */
const listAll = names =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');

/** "Hidden from Ben, because of Se7en", for profiles that have the same cause. */
export function describeHidden(profiles) {
  const { because, until } = profiles[0];
  const names = listAll(profiles.map(({ name }) => name));
  const howLong = until ? ` until ${formatTimeOfDay(until)}` : '';
  return `Hidden from ${names}${howLong}, because of ${because}`;
}

export const describeTooLong = count =>
  `${formatCount(count, 'item is', 'items are')} too long to ever play`;
