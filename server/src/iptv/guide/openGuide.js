import { pipeline } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';
import { getEncoding } from 'encoding-sniffer';
import iconv from 'iconv-lite';
import { openText } from '../../fetching/openText';
import { SourceError } from '../../fetching/sourceError';

const LIMITS = { maxBytes: 2000e6, timeoutMs: 30 * 60_000 };
// A guide is never held whole, as `decodeText` would need, so XML's own rule applies.
const AS_XML = { defaultEncoding: 'utf-8' };

async function* piecesOf(body, encoding, signal) {
  const text = pipeline(body, iconv.decodeStream(encoding), () => {});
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
  const encoding = getEncoding(opening, AS_XML);
  if (!/<tv[\s/>]/.test(iconv.decode(opening, encoding))) {
    close();
    throw new SourceError('That address is not an XMLTV guide.');
  }
  return { pieces: piecesOf(body, encoding, signal), close };
}
