import dayjs from 'dayjs';

export const VERSION_TABLE = 'create table version (idVersion integer);';

export const COMMON_TABLES = `${VERSION_TABLE}
  create table art (media_id integer, media_type text, type text, url text);`;

export const clockTimeOf = ms => ms && dayjs(ms).format('YYYY-MM-DD HH:mm:ss');

export const listOf = names => names?.join(' / ');

/** `[folder, fileName]`. A stack and an add-on's stream keep their whole address as a name. */
export function splitAddress(address) {
  const [, folder, fileName] = /^(.*[/\\])(.*)$/.exec(address);
  return [folder, /^(?:stack|plugin):/.test(address) ? address : fileName];
}
