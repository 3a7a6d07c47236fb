import { HOURS_BY_ZONE } from '../subscriptions/timeZones';

// JavaScript knows only the names of North America's zones. The others become offsets.
const OTHER_ZONE = / (?!GMT|UTC|[ECMP][SD]T)([A-Z]{3,5})$/;
const WEEKDAY = /^\p{L}+\.?,\s*/u;
// The year comes first or the month is named, since 04/06/2024 is either of two days.
const UNAMBIGUOUS =
  /^(19|20)\d\d[-/]\d|^(\d{1,2}[ -])?[a-z]{3,9}[ .-]+(\d{1,2},? )?(19|20)?\d\d\b/i;

/** A feed's date in ISO 8601, or null for one that can't be read. */
export function publishedAt(text = '') {
  const plain = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(OTHER_ZONE, (_, zone) => ` GMT+${HOURS_BY_ZONE[zone] ?? 0}`);
  return UNAMBIGUOUS.test(plain) ? new Date(plain).toJSON() : null;
}
