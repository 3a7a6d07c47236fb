import { HOURS_BY_ZONE } from '../../subscriptions/timeZones';

const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?\s*(.*)$/s;
const OFFSET = /^(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?$/;

function offsetMinutes(zone) {
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  return sign
    ? Number(`${sign}1`) * (60 * hours + Number(minutes))
    : 60 * HOURS_BY_ZONE[zone];
}

/**
 * "20270107203000 +0100" in milliseconds, or NaN. XMLTV lets a time stop short
 * of its seconds, and one that names no zone is in UTC.
 */
export function xmltvTime(text = '') {
  const [, year, month, day, hour = 0, minute = 0, second = 0, zone = ''] =
    TIME.exec(text.trim()) ?? [];
  const asWrittenMs = Date.UTC(year, month - 1, day, hour, minute, second);
  return asWrittenMs - offsetMinutes(zone.toUpperCase() || 'UTC') * 60_000;
}
