import { requireWebUrl } from '../fetching/addresses';
import { SourceError } from '../fetching/sourceError';
import { peek } from '../fetching/streams';
import { foundTarget } from '../fetching/targets';
import { decodeText } from '../core/decodeText';
import { PACKET_BYTES } from '../streaming/cut/cutTransportStream';
import { bestVariant, isMasterPlaylist } from './bestVariant';
import { isHls } from '../formats/m3u';
import { readStationList } from './stationList';

const SIGNATURE_BYTES = 512;
const MAX_LIST_BYTES = 1e6;
const MAX_NESTING = 3;
const MAX_MIRRORS = 3;
const LIST_SIGNS = /#EXT(M3U|INF)|\[playlist\]|file1 ?=|^\W{0,4}https?:\/\//im;
const PAGE_SIGNS = /^\W*<(!doctype|html|head|body|\?xml)/i;
// Each packet of MPEG-TS begins with the same byte.
const PACKET_STARTS = [0, PACKET_BYTES, 2 * PACKET_BYTES];
const SYNC_BYTE = 0x47;
// Ogg, FLAC, WAV, WebM and Windows Media hold sound that MPEG-TS can't carry.
const NEEDS_AAC_SIGNS = /^(OggS|fLaC|RIFF|.E\xdf\xa3|0&\xb2u)/;
// So may HLS whose segments are MP4.
const HLS_NEEDS_AAC_SIGNS = /CODECS="(flac|alac|opus)|#EXT-X-MAP/i;

/** Enough to tell text by, in any encoding: UTF-16 differs only by its zero bytes. */
const signatureOf = opening =>
  opening.toString('latin1', 0, SIGNATURE_BYTES).replaceAll('\0', '');

function hlsSource(target, text) {
  const variant = isMasterPlaylist(text) && bestVariant(text);
  return {
    hls: variant
      ? foundTarget(target, requireWebUrl(variant, target.url).href)
      : target,
    isMaster: isMasterPlaylist(text) && !variant,
    mayNeedAac: HLS_NEEDS_AAC_SIGNS.test(text),
  };
}

/** A station's list names the same stream on several servers. */
async function openFirstMirror(fetcher, target, list, { signal, depth }) {
  const mirrors =
    depth < MAX_NESTING ? readStationList(decodeText(list), target.url) : [];
  let failure = new SourceError('That playlist names no stream to play.');
  for (const listed of mirrors.slice(0, MAX_MIRRORS)) {
    try {
      const options = { signal, depth: depth + 1 };
      const source = await openSource(
        fetcher,
        foundTarget(target, listed.url),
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
 * Gives `{ body, headers, isTransportStream }` for a stream, which is then open,
 * or `{ hls, isMaster }` with a playlist's target. Both have
 * `mayNeedAac`, and `listed` where a list named them.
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
    return {
      body,
      headers: answer.headers,
      isTransportStream: PACKET_STARTS.every(at => opening[at] === SYNC_BYTE),
      mayNeedAac: NEEDS_AAC_SIGNS.test(signature),
    };
  }
  const list = await peek(body, MAX_LIST_BYTES);
  list.body.destroy();
  const text = list.opening.toString();
  const reached = foundTarget(target, answer.url);
  return isHls(text)
    ? hlsSource(reached, text)
    : openFirstMirror(fetcher, reached, list.opening, { signal, depth });
}
