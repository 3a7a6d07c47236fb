import { pipeline } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import { SourceError } from './sourceError';
import { peek, readableOf } from './streams';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
// A gzipped file may be gzipped once more on its way.
const MAX_GZIP_LAYERS = 2;
// Each chunk is a trip to a thread of zlib's and back.
const IN_LARGE_CHUNKS = { chunkSize: 60_000 };
const UNPACKER_BY_ENCODING = new Map([
  ['br', createBrotliDecompress],
  ['deflate', createUnzip],
]);
const SIGNATURE_BYTES = 512;
const OPENING_BYTES = 16_384;
const MEDIA_TYPE = /^(audio|video|image)\/(?!.*mpegurl)/i;
const TEXT_START = /^[\s\0\xef\xbb\xbf\xfe\xff]*([<#]|$)/;
const UTF16_MARKS = ['fffe', 'feff'];
const LAST_BYTE_NEVER_IN_TEXT = 8;
const MAX_STRAY_SHARE = 0.005;

function unpacked(source, unpacker, { maxBytes }) {
  pipeline(source, unpacker, () => {});
  const chunks = unpacker[Symbol.asyncIterator]();
  let bytesRead = 0;
  return readableOf(async () => {
    const { value = null } = await chunks.next().catch(error => {
      throw error instanceof SourceError
        ? error
        : new SourceError('Its compressed file is damaged or cut short.');
    });
    bytesRead += value?.length ?? 0;
    if (bytesRead > maxBytes) {
      throw new SourceError(
        `It unpacks to more than the limit of ${maxBytes / 1e6} MB.`,
      );
    }
    return value;
  }, unpacker);
}

const isLabelledAsMedia = (opening, headers) =>
  MEDIA_TYPE.test(headers['content-type']) &&
  !TEXT_START.test(opening.toString('latin1'));

function isBinary(opening) {
  const strays = opening.filter(
    byte => byte > 0 && byte <= LAST_BYTE_NEVER_IN_TEXT,
  );
  return (
    !UTF16_MARKS.includes(opening.toString('hex', 0, 2)) &&
    strays.length > opening.length * MAX_STRAY_SHARE
  );
}

/** Only the first bytes can be trusted to say whether something is gzipped. */
async function plainBodyOf(answer, limits) {
  const create = UNPACKER_BY_ENCODING.get(answer.headers['content-encoding']);
  let body = create ? unpacked(answer.body, create(), limits) : answer.body;
  for (let layer = 0; layer < MAX_GZIP_LAYERS; layer += 1) {
    const sent = await peek(body, GZIP_SIGNATURE.length);
    if (sent.opening.indexOf(GZIP_SIGNATURE) !== 0) {
      return sent.body;
    }
    body = unpacked(sent.body, createUnzip(IN_LARGE_CHUNKS), limits);
  }
  return body;
}

/**
 * `FetcherService.open` for a text file that may be compressed. It adds the `opening`
 * of the unpacked body. `expected` names the file in a refusal.
 */
export async function openText(fetcher, target, { expected, ...limits }) {
  const answer = await fetcher.open(
    { ...target, headers: { 'Accept-Encoding': 'gzip, br' }, isRaw: true },
    limits,
  );
  // An endless stream, entered by mistake, would otherwise be read up to the limit.
  const refuse = ({ body }) => {
    body.destroy();
    throw new SourceError(
      `That address gives a stream or some other file, not ${expected}.`,
    );
  };
  const first = await peek(await plainBodyOf(answer, limits), SIGNATURE_BYTES);
  if (isLabelledAsMedia(first.opening, answer.headers)) {
    refuse(first);
  }
  const more = await peek(first.body, OPENING_BYTES);
  if (isBinary(more.opening)) {
    refuse(more);
  }
  return { ...answer, ...more };
}
