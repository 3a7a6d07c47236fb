import dayjs from 'dayjs';

/** For a `select`: columns that older versions lack, and that then read as null. */
export function laterColumns(db, table, columns) {
  const present = db
    .all('select name from pragma_table_info(?)', table)
    .map(column => column.name);
  return columns
    .map(column => (present.includes(column) ? column : `null as ${column}`))
    .join();
}

/**
 * Plex stores a date as seconds since 1970. Until 2022 it stored text on the server's
 * own clock, and scripts that change a date still do, so one column may hold both.
 */
export function millisecondsOf(date) {
  const isText = typeof date === 'string' && date.includes('-');
  return (isText ? dayjs(date).valueOf() : Number(date) * 1000) || null;
}
