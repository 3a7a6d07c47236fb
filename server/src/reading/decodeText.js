import { isUtf8 } from 'node:buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

// chardet calls Windows' Greek ISO-8859-7, which has "Ά" at this byte instead.
const ISO_GREEK_ALPHA = 0xb6;

function guessEncoding(bytes) {
  const { name = 'utf8' } =
    analyse(bytes).find(match => iconv.encodingExists(match.name)) ?? {};
  return name === 'ISO-8859-7' && !bytes.includes(ISO_GREEK_ALPHA)
    ? 'windows-1253'
    : name;
}

/**
 * `declared` is a legacy encoding that the file or its sender names. Valid UTF-8
 * comes first: chardet takes it for Latin-1 when it has few accents, and editors
 * leave an old label behind.
 */
export function encodingOf(bytes, declared) {
  if (isUtf8(bytes) && !bytes.includes(0)) {
    return 'utf8';
  }
  const isKnown = declared && iconv.encodingExists(declared);
  return isKnown ? declared : guessEncoding(bytes);
}

/** The text in a file of any common encoding, without its byte order mark. */
export const decodeText = (bytes, declared) =>
  iconv.decode(bytes, encodingOf(bytes, declared));
