import dayjs from 'dayjs';

// The catalogue counts back from today, so a new library always has both
// recent additions and old ones.

export const dateAdded = ({ addedDaysAgo }) =>
  dayjs().subtract(addedDaysAgo, 'day');

/** The morning of `day` ("MM-DD", or else today's) some years ago. */
export function dateShot({ yearsAgo, day }) {
  const then = dayjs().subtract(yearsAgo, 'year');
  return dayjs(`${then.year()}-${day ?? then.format('MM-DD')}T10:24`);
}
