const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?\s*(.*)$/;
const OFFSET = /^(?:UTC|GMT)?([+-])(\d\d?):?(\d\d)?$/;

// Only the names that mean one thing: CST and IST each stand for several zones.
const HOURS_BY_ZONE = {
  ...{ '': 0, Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1 },
  ...{ CET: 1, CEST: 2, EET: 2, EEST: 3, MSK: 3, JST: 9, AEST: 10, AEDT: 11 },
  ...{ EST: -5, EDT: -4, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7 },
};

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
  return asWrittenMs - offsetMinutes(zone.toUpperCase()) * 60_000;
}
