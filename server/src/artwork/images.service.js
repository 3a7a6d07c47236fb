import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ARTWORK_WIDTHS_PX } from '../../../contract/artwork';
import { FfmpegService } from '../ffmpeg/ffmpeg.service';
import { readPhotoRange } from '../reading/headers/readPhotoRange';
import { MAX_PICTURE_PIXELS, TOO_MANY_PIXELS } from '../reading/pictures';
import { deepPixelsOf, mapHdrPhoto } from './hdrPhotos';
import { HeicDecoderService } from './heicDecoder.service';

// Content decides the decoder, and these are the ones that hold plain pixels.
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
const THUMBHASH_PX = 48;
// A long screenshot would otherwise be too tall for a phone to draw.
const MAX_HEIGHT_IN_WIDTHS = 4;
const MAX_HEIGHT_PX = 8192;

// Each picture is decoded once, so libvips' own cache would only hold memory.
sharp.cache(false);

/** A picture whose content is the problem, so that asking again won't help. */
export class BadPictureException extends UnprocessableEntityException {
  constructor(
    reason = 'It is damaged, or is not a JPEG, PNG, WebP or HEIC file.',
  ) {
    super(`The picture can't be used. ${reason}`);
  }
}

function refuse() {
  throw new BadPictureException();
}

const fit = (image, width) =>
  image.resize({
    width,
    height: Math.min(width * MAX_HEIGHT_IN_WIDTHS, MAX_HEIGHT_PX),
    fit: 'inside',
    withoutEnlargement: true,
  });

export const contentTypeOf = bytes =>
  bytes.toString('latin1', 0, 4) === 'RIFF' ? 'image/webp' : 'image/jpeg';

/** Decodes and encodes pictures. */
@Injectable()
@Dependencies(HeicDecoderService, FfmpegService)
export class ImagesService {
  constructor(heic, ffmpeg) {
    this.heic = heic;
    this.ffmpeg = ffmpeg;
  }

  /**
   * A picture file's bytes as an upright sharp image in SDR. Tone mapping is paid
   * for by the pixel, so an HDR one is first made to fit `width`.
   */
  async open(bytes, { width = ARTWORK_WIDTHS_PX.at(-1), signal } = {}) {
    const range = readPhotoRange(
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    );
    const image = await this.#decode(bytes, { ignoreIcc: Boolean(range) });
    if (!range) {
      return image;
    }
    const pixels = await deepPixelsOf(fit(image, width)).catch(refuse);
    return mapHdrPhoto(pixels, range, { ffmpeg: this.ffmpeg, signal });
  }

  /**
   * JPEG, or WebP where there is transparency, at most `width` wide. sharp
   * converts it to sRGB and leaves out all metadata, the place taken included.
   */
  async encode(image, width) {
    const { hasAlpha } = await image.metadata();
    const fitted = fit(image, width);
    const encoded = hasAlpha
      ? fitted.webp({ quality: 88, effort: 2 })
      : fitted.jpeg({ quality: 84 });
    return encoded.toBuffer().catch(refuse);
  }

  /** The picture's blurred placeholder, in base64. */
  async thumbhashOf(bytes) {
    const { data, info } = await sharp(bytes)
      .resize(THUMBHASH_PX, THUMBHASH_PX, { fit: 'inside' })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString(
      'base64',
    );
  }

  async #decode(bytes, { ignoreIcc }) {
    const { format, width, height, compression, icc } = await sharp(bytes, {
      limitInputPixels: false,
    })
      .metadata()
      .catch(refuse);
    if (!FORMATS.includes(format)) {
      refuse();
    }
    if (width * height > MAX_PICTURE_PIXELS) {
      throw new BadPictureException(TOO_MANY_PIXELS);
    }
    // Old cameras wrote flawed files, and half a photo is better than none.
    return compression === 'hevc'
      ? this.heic.open(bytes, ignoreIcc ? null : icc).catch(refuse)
      : sharp(bytes, { autoOrient: true, failOn: 'none', ignoreIcc });
  }
}
