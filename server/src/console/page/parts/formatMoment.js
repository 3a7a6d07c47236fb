const dayAndTime = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** An ISO time as the browser's owner would write it. */
export const formatMoment = time => dayAndTime.format(new Date(time));
