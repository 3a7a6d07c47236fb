import { LRUCache } from 'lru-cache';
import { HOURS_BY_ZONE } from '../../subscriptions/timeZones';

const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?\s*(.*)$/s;
const OFFSET = /^(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?$/;
const REMEMBERED_CHARS = 400_000;

function offsetMinutes(zone) {
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  return sign
    ? Number(`${sign}1`) * (60 * hours + Number(minutes))
    : 60 * HOURS_BY_ZONE[zone];
}

function readTime(text) {
  const [, year, month, day, hour = 0, minute = 0, second = 0, zone = ''] =
    TIME.exec(text.trim()) ?? [];
  const asWrittenMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const ms = asWrittenMs - offsetMinutes(zone.toUpperCase() || 'UTC') * 60_000;
  return { ms, iso: new Date(ms).toJSON() };
}

// A million programmes start and stop at a few thousand times.
const known = new LRUCache({
  maxSize: REMEMBERED_CHARS,
  sizeCalculation: (time, text) => text.length + 1,
  memoMethod: readTime,
});

/**
 * "20270107203000 +0100" as `{ ms, iso }`, which are NaN and null for what is
 * no time. XMLTV lets a time stop short of its seconds, and one that names no
 * zone is in UTC.
 */
export const xmltvTime = (text = '') => known.memo(text);
