import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { SourceError } from '../fetching/sourceError';
import { peek, readableOf } from '../fetching/streams';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const OPENING_BYTES = 16_384;
const UTF16_MARKS = ['fffe', 'feff'];
const LAST_BYTE_NEVER_IN_TEXT = 8;
const MAX_STRAY_SHARE = 0.005;

function unzipped(source, maxBytes) {
  const gunzip = pipeline(source, createGunzip(), () => {});
  const chunks = gunzip[Symbol.asyncIterator]();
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
  }, gunzip);
}

/** An endless stream, entered by mistake, would otherwise be read up to the limit. */
function isBinary(opening) {
  const strays = opening.filter(
    byte => byte > 0 && byte <= LAST_BYTE_NEVER_IN_TEXT,
  );
  return (
    !UTF16_MARKS.includes(opening.toString('hex', 0, 2)) &&
    strays.length > opening.length * MAX_STRAY_SHARE
  );
}

/**
 * `Fetcher.open` for a text file that may be gzipped, which only its first
 * bytes can be trusted to say. It adds the `opening` of the unpacked body.
 */
export async function openText(fetcher, target, { expected, ...limits }) {
  const answer = await fetcher.open(target, limits);
  const sent = await peek(answer.body, GZIP_SIGNATURE.length);
  const isZipped = sent.opening.indexOf(GZIP_SIGNATURE) === 0;
  const { opening, body } = await peek(
    isZipped ? unzipped(sent.body, limits.maxBytes) : sent.body,
    OPENING_BYTES,
  );
  if (isBinary(opening)) {
    body.destroy();
    throw new SourceError(
      `That address gives a stream or an archive, not ${expected}.`,
    );
  }
  return { ...answer, opening, body };
}
