import dayjs from 'dayjs';
import { isPlausibleYear } from './names/titles';

// A clock time is 'YYYY-MM-DDTHH:mm:ss' with no zone: what a camera's clock showed.

const CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm:ss';
const DATE_AND_TIME =
  /(?<!\d)(\d{4})([-_.:/ ]?)(\d\d)\2(\d\d)(?:(?:[-_T. ]| at | um | à )?(\d\d|\d(?=[.:]))[-_.:h ]?(\d\d)(?:[-_.:m ]?(\d\d)\d{0,3})?(?:\s([AP]M))?)?(?!\d)/g;

function toClockTime([
  ,
  year,
  ,
  month,
  day,
  hour = '0',
  minute = '00',
  second = '00',
  half,
]) {
  const hours = half
    ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0)
    : Number(hour);
  const isTime = hours < 24 && Number(minute) < 60 && Number(second) < 60;
  const date = `${year}-${month}-${day}`;
  if (
    !isPlausibleYear(Number(year)) ||
    dayjs(date).format('YYYY-MM-DD') !== date
  ) {
    return null;
  }
  const time = `${String(hours).padStart(2, '0')}:${minute}:${second}`;
  return `${date}T${isTime ? time : '00:00:00'}`;
}

/** The first real date in a tag or a name, as a clock time, or null. */
export function clockTimeIn(text) {
  const matches = [...String(text ?? '').matchAll(DATE_AND_TIME)];
  return matches.map(toClockTime).find(Boolean) ?? null;
}

/** What the household's clocks showed at that moment. */
export const localClockTime = moment => dayjs(moment).format(CLOCK_FORMAT);
