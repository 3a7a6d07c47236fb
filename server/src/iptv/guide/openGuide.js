import { isAscii } from 'node:buffer';
import { setImmediate as giveWay } from 'node:timers/promises';
import iconv from 'iconv-lite';
import { openText } from '../../fetching/openText';
import { SourceError } from '../../fetching/sourceError';
import { declaredEncoding } from '../../fetching/textOf';
import { encodingOf } from '../../reading/decodeText';

const LIMITS = { maxBytes: 2000e6, timeoutMs: 30 * 60_000 };

function encodingOfGuide({ opening, headers }) {
  // The opening can stop in the middle of a letter.
  const bytes = opening.subarray(0, opening.lastIndexOf('<'));
  const declared = declaredEncoding({ bytes, headers });
  const hasOnlyItsLabel =
    declared && isAscii(bytes) && iconv.encodingExists(declared);
  return hasOnlyItsLabel ? declared : encodingOf(bytes, declared);
}

async function* decoded(body, encoding) {
  const decoder = iconv.getDecoder(encoding);
  for await (const chunk of body) {
    yield decoder.write(chunk);
    await giveWay();
  }
}

/** `{ pieces, close() }` of an XMLTV guide's text. Anything else is refused. */
export async function openGuide(fetcher, target, signal) {
  const answer = await openText(fetcher, target, {
    ...LIMITS,
    signal,
    expected: 'an XMLTV guide',
  });
  const close = () => answer.body.destroy();
  const encoding = encodingOfGuide(answer);
  if (!/<tv[\s/>]/.test(iconv.decode(answer.opening, encoding))) {
    close();
    throw new SourceError('That address is not an XMLTV guide.');
  }
  return { pieces: decoded(answer.body, encoding), close };
}
