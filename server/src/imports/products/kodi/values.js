import dayjs from 'dayjs';

/** Kodi writes its times with no zone, on the household's clock. */
export const timeOf = text => (text && dayjs(text).valueOf()) || null;

/** The names in a column that holds several. */
export const namesIn = text => (text ? text.split(' / ') : []);
