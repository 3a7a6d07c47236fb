import dayjs from 'dayjs';
import { formatDay, formatWeekday } from '../../utils/formatDate';

const DAYS_IN_WEEK = 7;

/** "Yesterday", "Today", "Tomorrow", and then the weekday. */
export const nameOfDay = (atMs, nowMs) =>
  dayjs(atMs).isAfter(dayjs(nowMs).add(1, 'day'), 'day')
    ? formatWeekday(atMs)
    : formatDay(atMs, nowMs);

/** The coming week as options for a chooser. A `value` is the day's first moment, or null for today. */
export const guideDays = nowMs =>
  Array.from({ length: DAYS_IN_WEEK }, (_, ahead) => {
    const dayMs = dayjs(nowMs).add(ahead, 'day').startOf('day').valueOf();
    return { value: ahead > 0 ? dayMs : null, label: nameOfDay(dayMs, nowMs) };
  });
