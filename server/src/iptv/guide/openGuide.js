import { pipeline } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';
import { decodeBuffer, DecodeStream } from 'encoding-sniffer';
import { openText } from '../../fetching/openText';
import { SourceError } from '../../fetching/sourceError';

const LIMITS = { maxBytes: 2000e6, timeoutMs: 30 * 60_000 };
// A guide is never held whole, as `decodeText` would need, so XML's own rule applies.
const AS_XML = { defaultEncoding: 'utf-8' };

async function* piecesOf(body, signal) {
  for await (const piece of pipeline(
    body,
    new DecodeStream(AS_XML),
    () => {},
  )) {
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
