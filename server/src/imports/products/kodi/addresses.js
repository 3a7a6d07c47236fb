import { unescape } from 'node:querystring';

// An address is how Kodi names a file: by a path, or by one of its many kinds of URL.

const URL_PARTS = /^([a-z\d]{2,}):\/\/([^/]*)(.*)$/is;
const STACK = 'stack://';
const PLAIN = ['smb', 'nfs', 'afp', 'ftp', 'ftps', 'sftp', 'file'];
const ESCAPED = ['dav', 'davs', 'http', 'https'];
// In place of a host, these have the escaped address of a disc or an archive.
const WRAPPING = ['bluray', 'udf', 'iso9660', 'rar', 'zip', 'archive'];

const ROW_ADDRESSES = Object.entries({
  movie: /^videodb:\/\/movies\/(?:titles|\w+\/\d+)\/(\d+)/,
  tvshow:
    /^videodb:\/\/(?:inprogresstvshows|tvshows\/(?:titles|\w+\/\d+))\/(\d+)\/(?:-?\d+\/)?$/,
  artist: /^musicdb:\/\/(?:artists|(?:genres|roles|sources)\/-?\d+)\/(\d+)\/$/,
  album:
    /^musicdb:\/\/(?:[\w/]*albums|compilations|(?:artists|\w*years|(?:genres|roles|sources)\/-?\d+)\/-?\d+)\/(\d+)\/$/,
  song: /^musicdb:\/\/.*\/(\d+)\.\w+$/,
});

/** A film in several files has its whole address for a file name. */
export const addressOf = ({ folder, fileName }) =>
  URL_PARTS.test(fileName) ? fileName : withoutOptions(folder) + fileName;

/** What follows a bar tells Kodi how to connect, and may hold a password. */
const withoutOptions = address =>
  /^(?:dav|http|ftp)s?:/i.test(address) ? address.split('|')[0] : address;

/**
 * The paths of the files at an address, with no user name or password in them.
 * An add-on's stream, a recording and the like have none.
 */
export function pathsAt(address) {
  if (address.startsWith(STACK)) {
    const parts = address.slice(STACK.length).split(' , ');
    return parts.flatMap(part => pathsAt(part.replaceAll(',,', ',')));
  }
  const [, protocol, host, rest] =
    URL_PARTS.exec(withoutOptions(address)) ?? [];
  if (!protocol) {
    return [address];
  }
  const scheme = protocol.toLowerCase();
  if (WRAPPING.includes(scheme)) {
    return pathsAt(unescape(host)).map(
      outer => outer.replace(/[/\\]$/, '') + rest,
    );
  }
  const server = `${scheme}://${host.slice(host.lastIndexOf('@') + 1)}`;
  if (ESCAPED.includes(scheme)) {
    return [server + unescape(rest.split('?')[0])];
  }
  return PLAIN.includes(scheme) ? [server + rest] : [];
}

/** Text that is the same for each way of writing one address. */
export function fileKeyOf(address) {
  // On the web, the part after a question mark may be all that tells two files apart.
  const paths = /^https?:.*\?/i.test(address) ? [] : pathsAt(address);
  return (paths.join('\n') || address).replaceAll('\\', '/').normalize('NFC');
}

/** The row, such as "tvshow/3", that an address inside Kodi's library leads to. */
export function rowAt(address) {
  const [place] = address.split('?');
  const [table, pattern] =
    ROW_ADDRESSES.find(([, each]) => each.test(place)) ?? [];
  return table && `${table}/${pattern.exec(place)[1]}`;
}
