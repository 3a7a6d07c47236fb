import { decodeText } from '../core/decodeText';
import { cleanLine } from '../reading/text';

const BYTES_PER_LENGTH_UNIT = 16;
// A title's own apostrophes are not escaped, so only the next field ends it.
const STREAM_TITLE = /StreamTitle='(.*?)'(?:;\s*\w+=|;?\s*$)/s;

// ICY names no encoding, and a title is too short to tell many apart.
const icyText = bytes =>
  decodeText(bytes, { among: ['ascii', 'utf-8', 'cp1252'] });

function announce(block, onTitle) {
  const unpadded = block.filter(byte => byte !== 0);
  const match = STREAM_TITLE.exec(icyText(unpadded));
  if (match) {
    onTitle(cleanLine(match[1].replace(/^\s*-\s*$/, '')));
  }
}

/**
 * The sound of an ICY stream, which has a block of text after every
 * `intervalBytes`. `onTitle` hears each song, or null between songs.
 */
export async function* soundOfIcy(chunks, intervalBytes, onTitle) {
  let held = Buffer.alloc(0);
  let soundBytesLeft = intervalBytes;
  const blockEnd = () => 1 + held[0] * BYTES_PER_LENGTH_UNIT;
  for await (const chunk of chunks) {
    held = Buffer.concat([held, chunk]);
    while (
      held.length > 0 &&
      (soundBytesLeft > 0 || held.length >= blockEnd())
    ) {
      if (soundBytesLeft > 0) {
        const sound = held.subarray(0, soundBytesLeft);
        held = held.subarray(sound.length);
        soundBytesLeft -= sound.length;
        yield sound;
      } else {
        announce(held.subarray(1, blockEnd()), onTitle);
        held = held.subarray(blockEnd());
        soundBytesLeft = intervalBytes;
      }
    }
  }
}

/** A header such as `icy-name`. Node reads headers as Latin-1, whatever was sent. */
export const icyHeader = (headers, name) =>
  cleanLine(icyText(Buffer.from(headers[name] ?? '', 'latin1')));
