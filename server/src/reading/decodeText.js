import { analyse } from 'chardet';
import iconv from 'iconv-lite';

/** The text in a file of any common encoding, without its byte order mark. */
export function decodeText(bytes) {
  const match = analyse(bytes).find(({ name }) => iconv.encodingExists(name));
  return iconv.decode(bytes, match?.name ?? 'utf8');
}
