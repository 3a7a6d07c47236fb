import { formatDay } from '../../utils/formatDate';

/** History's entries with a `{ id, heading }` before each day, by the phone's zone. */
export function withDayHeadings(entries, now) {
  const days = entries.map(entry => formatDay(entry.playedAt, now));
  return entries.flatMap((entry, index) => {
    const day = days[index];
    return day === days[index - 1]
      ? [entry]
      : [{ id: day, heading: day }, entry];
  });
}
