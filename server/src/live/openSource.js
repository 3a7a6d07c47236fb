import { requireWebUrl } from '../fetching/addresses';
import { SourceError } from '../fetching/sourceError';
import { peek } from '../fetching/streams';
import { foundTarget } from '../fetching/targets';
import { textOf } from '../fetching/textOf';
import { bestVariant, isMasterPlaylist } from './bestVariant';
import { isHls } from './m3u';
import { readStationList } from './stationList';

const SIGNATURE_BYTES = 512;
const MAX_LIST_BYTES = 1e6;
const MAX_NESTING = 3;
const MAX_MIRRORS = 3;
const LIST_SIGNS = /#EXT(M3U|INF)|\[playlist\]|file1 ?=|^\W{0,4}https?:\/\//im;
const PAGE_SIGNS = /^\W*<(!doctype|html|head|body|\?xml)/i;

/** Enough to tell text by, in any encoding: UTF-16 differs only by its zero bytes. */
const signatureOf = opening =>
  opening.toString('latin1', 0, SIGNATURE_BYTES).replaceAll('\0', '');

function hlsSource(target, text) {
  const variant = isMasterPlaylist(text) && bestVariant(text);
  return variant
    ? { hls: foundTarget(target, requireWebUrl(variant, target.url).href) }
    : { hls: target, isMaster: isMasterPlaylist(text) };
}

/** A station's list names the same stream on several servers. */
async function openFirstMirror(fetcher, target, text, { signal, depth }) {
  const mirrors = depth < MAX_NESTING ? readStationList(text, target.url) : [];
  let failure = new SourceError('That playlist names no stream to play.');
  for (const { url, ...listed } of mirrors.slice(0, MAX_MIRRORS)) {
    try {
      const options = { signal, depth: depth + 1 };
      const source = await openSource(
        fetcher,
        foundTarget(target, url),
        options,
      );
      return { ...source, listed };
    } catch (error) {
      failure = error;
    }
  }
  throw failure;
}

/**
 * Follows a Fetcher's target to its media, by what each answer begins with.
 * Gives `{ body, headers }` for a stream, which is then open, or `{ hls,
 * isMaster }` with a playlist's target. `listed` is what a list said of it.
 */
export async function openSource(fetcher, target, { signal, depth = 0 }) {
  const answer = await fetcher.open(target, { signal });
  const { opening, body } = await peek(answer.body, SIGNATURE_BYTES);
  const signature = signatureOf(opening);
  if (opening.length === 0 || PAGE_SIGNS.test(signature)) {
    body.destroy();
    throw new SourceError(
      opening.length === 0
        ? 'That address sent nothing.'
        : 'That address is a web page, not a stream.',
    );
  }
  if (signature.startsWith('ID3') || !LIST_SIGNS.test(signature)) {
    return { body, headers: answer.headers };
  }
  const list = await peek(body, MAX_LIST_BYTES);
  list.body.destroy();
  const text = textOf({ bytes: list.opening, headers: answer.headers });
  const reached = foundTarget(target, answer.url);
  return isHls(text)
    ? hlsSource(reached, text)
    : openFirstMirror(fetcher, reached, text, { signal, depth });
}
