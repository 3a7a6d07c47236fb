import path from 'node:path';
import { Injectable } from '@nestjs/common';
import sharp from 'sharp';
import workerpool from 'workerpool';

const TIMEOUT_MS = 120_000;
// The decoder never gives memory back, so an idle one is ended.
const IDLE_MS = 20_000;
const MAX_SEGMENT_BYTES = 0xffff;

/**
 * sharp can convert from a colour profile inside a file, but can't be told the
 * profile of bare pixels. So they pass through a JPEG that carries it.
 */
async function withProfile(image, profile) {
  const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  const segmentBytes = header.length - 2 + profile.length;
  if (segmentBytes > MAX_SEGMENT_BYTES) {
    return image;
  }
  header.writeUInt16BE(segmentBytes, 2);
  const jpeg = await image
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return sharp(
    Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]),
  );
}

/** Decodes HEIC, which the prebuilt sharp can measure but not read. */
@Injectable()
export class HeicDecoder {
  #pool = null;
  #idleTimer = null;

  /** An upright sharp image. `profile` is the file's ICC profile, if it has one. */
  async open(bytes, profile) {
    const { width, height, data } = await this.#decode(bytes);
    const image = sharp(data, {
      raw: { width, height, channels: 4 },
    }).removeAlpha();
    return profile ? withProfile(image, profile) : image;
  }

  async onModuleDestroy() {
    const pool = this.#pool;
    this.#pool = null;
    clearTimeout(this.#idleTimer);
    await pool?.terminate(true);
  }

  async #decode(bytes) {
    this.#pool ??= workerpool.pool(path.join(__dirname, 'heicWorker.cjs'), {
      maxWorkers: 2,
    });
    try {
      return await this.#pool.exec('decode', [bytes]).timeout(TIMEOUT_MS);
    } finally {
      clearTimeout(this.#idleTimer);
      this.#idleTimer = setTimeout(() => this.#endIfIdle(), IDLE_MS).unref();
    }
  }

  #endIfIdle() {
    if (this.#pool?.stats().activeTasks === 0) {
      this.onModuleDestroy().catch(() => {});
    }
  }
}
