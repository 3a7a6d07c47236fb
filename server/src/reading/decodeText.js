import { analyse } from 'chardet';
import iconv from 'iconv-lite';

// chardet gives sound UTF-8 with few accents this score, and Latin-1 a higher one.
const SOUND_UTF8_CONFIDENCE = 80;

const isSoundUtf8 = ({ name, confidence }) =>
  name === 'UTF-8' && confidence >= SOUND_UTF8_CONFIDENCE;

/** The text in a file of any common encoding, without its byte order mark. */
export function decodeText(bytes) {
  const matches = analyse(bytes).filter(({ name }) =>
    iconv.encodingExists(name),
  );
  const match = matches.find(isSoundUtf8) ?? matches[0];
  return iconv.decode(bytes, match?.name ?? 'utf8');
}
