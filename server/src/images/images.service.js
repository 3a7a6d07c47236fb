import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { ARTWORK_WIDTHS_PX } from '../../../contract/artwork';
import { programPath } from '../core/projectPath';
import { Workers } from '../core/workers';
import { FfmpegService } from '../ffmpeg/ffmpeg.service';
import { readPhotoRange } from '../reading/headers/readPhotoRange';
import { MAX_PICTURE_PIXELS, TOO_MANY_PIXELS } from '../reading/pictures';
import { mapHdrPhoto } from './hdrPhotos';

// A file's content says what it is, whatever its name. SVG and PDF are left out,
// since they can name other files.
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
// A long screenshot would otherwise be too tall for a phone to draw.
const MAX_HEIGHT_IN_WIDTHS = 4;
const MAX_HEIGHT_PX = 8192;

/** A picture whose content is the problem, so that asking again won't help. */
export class BadPictureException extends UnprocessableEntityException {
  constructor(
    reason = 'It is damaged, or is not a JPEG, PNG, WebP or HEIC file.',
  ) {
    super(`The picture can't be used. ${reason}`);
  }
}

function refuse(error) {
  throw error.isBadPicture ? new BadPictureException() : error;
}

const boxFor = width => ({
  width,
  height: Math.min(width * MAX_HEIGHT_IN_WIDTHS, MAX_HEIGHT_PX),
});

const createWorkers = count =>
  new Workers(programPath('imageWorker'), { type: 'process', count });

const TYPES_BY_FIRST_BYTES = { RIFF: 'image/webp', '\x89PNG': 'image/png' };

export const contentTypeOf = bytes =>
  TYPES_BY_FIRST_BYTES[bytes.toString('latin1', 0, 4)] ?? 'image/jpeg';

/**
 * Decodes and encodes pictures. A process keeps the memory that this takes, so
 * the work is done in children, which end when there is none.
 *
 * An `image` is what sharp opens a picture from: `input`, which is a file, its
 * bytes or bare pixels, beside sharp's options for it.
 */
@Injectable()
@Dependencies(FfmpegService)
export class ImagesService {
  #workers = createWorkers(4);
  // A HEIC takes a second or two, and other pictures should not wait behind it.
  #heicWorkers = createWorkers(2);

  constructor(ffmpeg) {
    this.ffmpeg = ffmpeg;
  }

  onApplicationShutdown() {
    this.#workers.end();
    this.#heicWorkers.end();
  }

  /**
   * A picture file's bytes as an upright image in SDR. HEIC and HDR are decoded
   * to pixels here, and so are first made to fit `width`.
   */
  async open(bytes, { width = ARTWORK_WIDTHS_PX.at(-1), signal } = {}) {
    const box = boxFor(width);
    const hdrRange = readPhotoRange(
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    );
    const image = await this.#decode(bytes, box, Boolean(hdrRange));
    if (!hdrRange) {
      return image;
    }
    const pixels = await this.decodeTo16Bits(image, box);
    return mapHdrPhoto(pixels, hdrRange, { ffmpeg: this.ffmpeg, signal });
  }

  /** The image as bare RGB pixels that fit `box`, with 16 bits for each colour. */
  decodeTo16Bits(image, box) {
    return this.#workers.run('decodeTo16Bits', image, box).catch(refuse);
  }

  /**
   * JPEG, or WebP where there is transparency, at most `width` wide. sharp
   * converts it to sRGB and leaves out all metadata, the place taken included.
   */
  encode(image, width) {
    return this.#workers.run('encode', image, boxFor(width)).catch(refuse);
  }

  /** A square PNG. With `fit` as 'cover' the image is cropped, and as 'contain' it gets clear margins. */
  squareOf(image, sizePx, fit) {
    return this.#workers.run('squareOf', image, sizePx, fit).catch(refuse);
  }

  /** A square PNG of a Lucide icon on a colour. */
  symbolTile(symbol, fill, sizePx) {
    return this.#workers.run('symbolTile', symbol, fill, sizePx);
  }

  toWebp(image, box) {
    return this.#workers.run('toWebp', image, box);
  }

  /** The picture's blurred placeholder, in base64. */
  thumbhashOf(bytes) {
    return this.#workers.run('thumbhashOf', bytes);
  }

  /** One JPEG of RGB frames, in a grid of `{ columns, rows, width, height }`. */
  sheetOf(frames, grid) {
    return this.#workers.run('sheetOf', frames, grid);
  }

  async #decode(bytes, box, ignoreIcc) {
    const { format, width, height, compression, icc } = await this.#workers
      .run('readHeader', bytes)
      .catch(refuse);
    if (!FORMATS.includes(format)) {
      throw new BadPictureException();
    }
    if (width * height > MAX_PICTURE_PIXELS) {
      throw new BadPictureException(TOO_MANY_PIXELS);
    }
    if (compression === 'hevc') {
      return this.#heicWorkers
        .run('decodeHeic', bytes, ignoreIcc ? null : icc, box)
        .catch(refuse);
    }
    // Old cameras wrote flawed files, and half a photo is better than none.
    return { input: bytes, autoOrient: true, failOn: 'none', ignoreIcc };
  }
}
