import { pipeline } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';
import { decodeBuffer, DecodeStream } from 'encoding-sniffer';
import { openText } from '../../fetching/openText';
import { SourceError } from '../../fetching/sourceError';

const LIMITS = { maxBytes: 2000e6, timeoutMs: 30 * 60_000 };
// A guide is too large for `decodeXml` to check whole, so its decoder is used
// alone. It goes by the byte order mark or the declaration.
const AS_XML = { defaultEncoding: 'utf-8' };

async function* piecesOf(body, signal) {
  const text = pipeline(body, new DecodeStream(AS_XML), () => {});
  for await (const piece of text) {
    yield piece;
    await giveWay();
    signal?.throwIfAborted();
  }
}

/** `{ pieces, close() }` of an XMLTV guide's text. Anything else is refused. */
export async function openGuide(fetcher, target, signal) {
  const { opening, body } = await openText(fetcher, target, {
    ...LIMITS,
    signal,
    expected: 'an XMLTV guide',
  });
  const close = () => body.destroy();
  if (!/<tv[\s/>]/.test(decodeBuffer(opening, AS_XML))) {
    close();
    throw new SourceError('That address is not an XMLTV guide.');
  }
  return { pieces: piecesOf(body, signal), close };
}
