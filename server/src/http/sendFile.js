import { pipeline } from 'node:stream/promises';
import { HttpException, HttpStatus } from '@nestjs/common';

const UNSATISFIABLE = -1;

export const etagOf = ({ size, modifiedMs }) => `"${size}-${modifiedMs}"`;

/** The one range to send, or null for the whole file. */
function rangeOf(request, response, size) {
  const condition = request.get('If-Range');
  const validators = [response.get('ETag'), response.get('Last-Modified')];
  if (condition && !validators.includes(condition)) {
    return null;
  }
  const ranges = request.range(size, { combine: true });
  if (ranges === UNSATISFIABLE) {
    response.set('Content-Range', `bytes */${size}`);
    throw new HttpException(
      'That range is past the end of the file.',
      HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
    );
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : null;
}

/** An answer that merely ended early would leave the player waiting for the rest. */
const requireLength = length =>
  async function* (chunks) {
    let bytesLeft = length;
    for await (const chunk of chunks) {
      bytesLeft -= chunk.length;
      yield chunk;
    }
    if (bytesLeft > 0) {
      throw new Error('The file ended early');
    }
  };

/**
 * Answers with a file from a location, or the range of it that was asked for.
 * A range is cut off at `lastByte`.
 */
export async function sendFile(response, file, { lastByte = Infinity } = {}) {
  const { location, path, type } = file;
  const request = response.req;
  const { size, modifiedMs } = await location.stat(path);
  response.set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'private, no-cache',
    ETag: etagOf({ size, modifiedMs }),
    'Last-Modified': new Date(modifiedMs).toUTCString(),
  });
  const range = rangeOf(request, response, size);
  const start = range?.start ?? 0;
  const end = range ? Math.min(range.end, lastByte) : size - 1;
  const length = end - start + 1;
  const isHead = request.method === 'HEAD';
  const body = isHead ? [] : await location.openStream(path, { start, end });
  if (range) {
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${size}`);
  }
  response.type(type).set('Content-Length', length);
  await pipeline(body, requireLength(isHead ? 0 : length), response);
}
