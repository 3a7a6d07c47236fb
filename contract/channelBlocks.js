export const MINUTES_A_DAY = 24 * 60;
export const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

/** Day 1 is Monday. */
export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** "07:30" is 450. */
export function minutesOf(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/**
 * A block's `{ fromMin, toMin }` on each of its days, counted from the start of Monday.
 * One whose `to` is not after its `from` ends on the next day.
 */
export function spansOf({ days, from, to }) {
  const endsNextDay = minutesOf(to) <= minutesOf(from);
  return days.map(day => ({
    fromMin: (day - 1) * MINUTES_A_DAY + minutesOf(from),
    toMin: (endsNextDay ? day : day - 1) * MINUTES_A_DAY + minutesOf(to),
  }));
}

/** All the blocks' spans in the order of the week, each with its `block`. */
export const weekOf = blocks =>
  blocks
    .flatMap(block => spansOf(block).map(span => ({ ...span, block })))
    .sort((one, other) => one.fromMin - other.fromMin);

/** What a message calls a block. */
export const nameOfBlock = ({ name, from, to }) =>
  name ? `“${name}”` : `the block from ${from} to ${to}`;

export function describeEmptyBlock(block) {
  return `No items match the rules of ${nameOfBlock(block)}.`;
}

/** A sentence that names two blocks that overlap, or null if none do. */
export function describeOverlap(blocks) {
  const week = weekOf(blocks);
  const nextWeek = week.map(span => ({
    ...span,
    fromMin: span.fromMin + MINUTES_A_WEEK,
  }));
  const following = [...week, ...nextWeek].slice(1);
  const at = week.findIndex((span, n) => span.toMin > following[n].fromMin);
  if (at === -1) {
    return null;
  }
  const { block, fromMin } = following[at];
  const day = DAY_NAMES[Math.floor(fromMin / MINUTES_A_DAY) % 7];
  const [first, second] = [week[at].block, block].map(nameOfBlock);
  return `On ${day}, ${first} overlaps ${second}.`;
}
