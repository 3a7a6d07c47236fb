export const PHOTO_GAP = 2;
const FEWEST_COLUMNS = 3;
const ROOMY_TILE = 150;

/**
 * `{ columns, tileSize }`. The size is a whole number, so that rounding never
 * adds up in a long list.
 */
export function photoGridOf(width) {
  const columns = Math.max(FEWEST_COLUMNS, Math.floor(width / ROOMY_TILE));
  const tileSize = Math.ceil((width + PHOTO_GAP) / columns) - PHOTO_GAP;
  return { columns, tileSize };
}

/**
 * Lays out a whole timeline from the count of each day, before any photo has
 * loaded. A line is a heading `{ day, start }` or a row `{ start, count }`, where
 * `start` is the position of its first photo. A month is `{ month, line }`.
 */
export function layOutTimeline(days, columns) {
  const lines = [];
  const months = [];
  let start = 0;
  for (const { day, count } of days) {
    const month = day.slice(0, 'YYYY-MM'.length);
    if (month !== months.at(-1)?.month) {
      months.push({ month, line: lines.length });
    }
    lines.push({ day, start });
    for (let done = 0; done < count; done += columns) {
      lines.push({
        start: start + done,
        count: Math.min(columns, count - done),
      });
    }
    start += count;
  }
  return { lines, months };
}

/** The first line that starts at a position or after it. */
export const lineOf = (lines, index) =>
  lines.findIndex(({ start }) => start >= index);

/** A position as `{ from, offset }` within its day, which the server finds at once. */
export function placeOf(days, index) {
  let offset = index;
  for (const { day, count } of days) {
    if (offset < count) {
      return { from: day, offset };
    }
    offset -= count;
  }
  return { offset: index };
}

/** The index of the month in view. The first `line` may lie under a header, so the next decides. */
export const monthInView = (months, line) =>
  months.filter(month => month.line <= line + 1).length - 1;

export const yearOf = ({ month }) => month.slice(0, 'YYYY'.length);

/** The `{ year, y }` marks beside a scrubber of months, at least `minGap` apart. */
export function yearMarksOf(months, { step, minGap }) {
  const marks = [];
  months.forEach((month, index) => {
    const mark = { year: yearOf(month), y: index * step };
    if (
      index === 0 ||
      (mark.year !== yearOf(months[index - 1]) &&
        mark.y - marks.at(-1).y >= minGap)
    ) {
      marks.push(mark);
    }
  });
  return marks;
}
