const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** A size in the decimal units that phones show: "412 MB", "1.2 GB". */
export function formatBytes(bytes) {
  let amount = bytes;
  let unit = 0;
  while (Math.round(amount) >= 1000 && unit < UNITS.length - 1) {
    amount /= 1000;
    unit += 1;
  }
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[unit]}`;
}
