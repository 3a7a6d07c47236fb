import { Readable } from 'node:stream';

/**
 * The first `length` bytes or more of a stream, as `opening`, and a `body` that
 * gives the whole stream again. Destroying that body destroys the stream.
 */
export async function peek(stream, length) {
  const chunks = [];
  let bytesRead = 0;
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    chunks.push(chunk);
    bytesRead += chunk.length;
    if (bytesRead >= length) {
      break;
    }
  }
  const opening = Buffer.concat(chunks);
  const rest = stream.readableEnded
    ? [].values()
    : stream[Symbol.asyncIterator]();
  const body = readableOf(
    async () => (await rest.next()).value ?? null,
    stream,
  );
  body.push(opening);
  return { opening, body };
}

/** A stream of what `nextChunk()` resolves to, up to null. Destroying it destroys `source`. */
export function readableOf(nextChunk, source) {
  // A failure while nobody is reading is reported by the next read.
  source.on('error', () => {});
  return new Readable({
    // Buffered chunks would outlive V8's quick garbage collections, and pile up in memory.
    highWaterMark: 0,
    read() {
      nextChunk().then(
        chunk => this.push(chunk),
        error => this.destroy(error),
      );
    },
    destroy(error, done) {
      source.destroy();
      done(error);
    },
  });
}
