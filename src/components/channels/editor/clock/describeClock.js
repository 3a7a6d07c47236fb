import {
  DAY_NAMES,
  describeOverlap,
  MINUTES_A_DAY,
  minutesOf,
} from '../../../../../contract/channelBlocks';
import {
  formatCount,
  joinFacts,
} from '../../../../../contract/wording/formatText';
import { formatTime, lengthMinOf } from './blockTimes';

export const DAY_SETS = [
  { label: 'Weekdays', days: [1, 2, 3, 4, 5] },
  { label: 'Weekends', days: [6, 7] },
  { label: 'Every day', days: [1, 2, 3, 4, 5, 6, 7] },
];

export const START_OPTIONS = [
  { value: null, label: 'Back to back' },
  { value: 15, label: 'On the quarter hour' },
  { value: 30, label: 'On the half hour' },
  { value: 60, label: 'On the hour' },
];

export const shortNameOfDay = day => DAY_NAMES[day - 1].slice(0, 3);

export const daySetOf = days =>
  DAY_SETS.find(set => set.days.join() === days.join());

/** "Saturdays", "Weekdays" or "Mon, Wed, Fri". */
export function describeDays(days) {
  if (days.length === 1) {
    return `${DAY_NAMES[days[0] - 1]}s`;
  }
  return daySetOf(days)?.label ?? days.map(shortNameOfDay).join(', ');
}

const isAllDay = block =>
  minutesOf(block.from) === 0 && lengthMinOf(block) === MINUTES_A_DAY;

export const describeHours = block =>
  isAllDay(block)
    ? 'all day'
    : `${formatTime(block.from)} to ${formatTime(block.to)}`;

/** "Saturdays, 7:00 AM to 11:00 AM", or for one programme "Fridays at 8:00 PM". */
export const describeWhen = block =>
  block.playsOne
    ? `${describeDays(block.days)} at ${formatTime(block.from)}`
    : `${describeDays(block.days)}, ${describeHours(block)}`;

export const describeStarts = startEveryMinutes =>
  START_OPTIONS.find(option => option.value === startEveryMinutes).label;

/** "2 blocks · On the half hour · Bumpers". */
export const describeClock = ({ blocks, startEveryMinutes, filler }) =>
  joinFacts(
    blocks.length > 0 && formatCount(blocks.length, 'block'),
    startEveryMinutes && describeStarts(startEveryMinutes),
    filler && 'Bumpers',
  ) || 'None';

/** The sentence about two blocks that overlap, with the times in the phone's style, or null. */
export const overlapAmong = blocks =>
  describeOverlap(
    blocks.map(block => ({
      ...block,
      name: block.name.trim() || describeHours(block),
    })),
  );
