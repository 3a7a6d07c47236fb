import { Injectable } from '@nestjs/common';
import sharp from 'sharp';
import { programPath } from '../core/projectPath';
import { Workers } from '../core/workers';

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
export class HeicDecoderService {
  #workers = new Workers(programPath('heicWorker'), { count: 2 });

  /** An upright sharp image. `profile` is the file's ICC profile, if it has one. */
  async open(bytes, profile) {
    const { width, height, data } = await this.#workers.run('decode', bytes);
    const image = sharp(data, {
      raw: { width, height, channels: 4 },
    }).removeAlpha();
    return profile ? withProfile(image, profile) : image;
  }

  onModuleDestroy() {
    return this.#workers.end();
  }
}
