// A notice that was put away comes back at a quarter more titles, and ten at least.
const NOTABLE_SHARE = 0.25;
const FEWEST_NOTABLE = 10;

export function greetingAt(hour) {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function isHomeEmpty({ rows }) {
  return rows.every(row => row.items.length === 0);
}

/** Whether to tell of `count` titles without details. `putAwayAt` is an earlier count, or null. */
export function isWorthANotice(count, putAwayAt) {
  if (putAwayAt === null) {
    return count > 0;
  }
  return (
    count - putAwayAt >= Math.max(FEWEST_NOTABLE, putAwayAt * NOTABLE_SHARE)
  );
}
