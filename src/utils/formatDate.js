import dayjs from 'dayjs';

// The formatter is made once, since making one is slow and a guide formats
// hundreds of times. It is given the local hour as if it were UTC, so it stays
// right when the phone changes zone.
const CLOCK_FACE = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** "7 Jan 2027". */
export function formatDate(time) {
  return dayjs(time).format('D MMM YYYY');
}

/** The time of day as the phone's language writes it: "8:30 PM" or "20:30". */
export function formatTimeOfDay(time) {
  const local = dayjs(time);
  return CLOCK_FACE.format(Date.UTC(1970, 0, 1, local.hour(), local.minute()));
}

/** "Today", "Yesterday" or "Tomorrow", and the date for any other day. */
export function formatDay(time, now = Date.now()) {
  const days = dayjs(time)
    .startOf('day')
    .diff(dayjs(now).startOf('day'), 'day');
  return ['Yesterday', 'Today', 'Tomorrow'][days + 1] ?? formatDate(time);
}

/** "Sunday". */
export function formatWeekday(time) {
  return dayjs(time).format('dddd');
}

/** "June 2019". */
export function formatMonth(time) {
  return dayjs(time).format('MMMM YYYY');
}

/** The time on a camera's clock. Read as UTC, since the phone's zone may skip that hour. */
export function formatCameraTime(takenAt) {
  return CLOCK_FACE.format(new Date(`${takenAt}Z`));
}
