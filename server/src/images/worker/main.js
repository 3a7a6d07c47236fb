// The child's half of ImagesService, which says what an `image` is.
import mapValues from 'lodash/mapValues';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import workerpool from 'workerpool';

const THUMBHASH_PX = 48;
const SHEET_QUALITY = 65;

// Each picture is decoded once, so libvips' own cache would only hold memory.
sharp.cache(false);

const open = ({ input, ...options }) => sharp(input, options);

const fit = (picture, box) =>
  picture.resize({ ...box, fit: 'inside', withoutEnlargement: true });

async function pixelsOf(picture, depth = 'uchar') {
  const { data, info } = await picture
    .raw({ depth })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { input: data, raw: { width, height, channels } };
}

const METHODS = {
  readHeader: bytes => sharp(bytes, { limitInputPixels: false }).metadata(),

  async decodeHeic(bytes, profile, box) {
    // Its decoder takes longer to load than a poster takes to resize.
    const { openHeic } = await import('./openHeic');
    return pixelsOf(fit(await openHeic(bytes, profile), box));
  },

  decodeTo16Bits(image, box) {
    const rgb = fit(open(image), box)
      .removeAlpha()
      .pipelineColourspace('rgb16')
      .toColourspace('rgb16');
    return pixelsOf(rgb, 'ushort');
  },

  async encode(image, box) {
    const { hasAlpha } = await open(image).metadata();
    const fitted = fit(open(image), box);
    const encoded = hasAlpha
      ? fitted.webp({ quality: 88, effort: 2 })
      : fitted.jpeg({ quality: 84 });
    return encoded.toBuffer();
  },

  squareOf: (image, sizePx, how) =>
    open(image)
      .resize(sizePx, sizePx, { fit: how, background: 'transparent' })
      .png()
      .toBuffer(),

  async symbolTile(symbol, fill, sizePx) {
    // Most workers never need the icons, of which there are thousands.
    const { symbolSvg } = await import('./symbolSvg');
    return sharp(Buffer.from(symbolSvg(symbol, fill, sizePx)))
      .png()
      .toBuffer();
  },

  toWebp: (image, box) => fit(open(image), box).webp().toBuffer(),

  async thumbhashOf(bytes) {
    const { input, raw } = await pixelsOf(
      sharp(bytes)
        .resize(THUMBHASH_PX, THUMBHASH_PX, { fit: 'inside' })
        .ensureAlpha(),
    );
    const hash = rgbaToThumbHash(raw.width, raw.height, input);
    return Buffer.from(hash).toString('base64');
  },

  sheetOf(frames, { columns, rows, width, height }) {
    const create = {
      width: columns * width,
      height: rows * height,
      channels: 3,
      background: 'black',
    };
    const cells = frames.map((input, at) => ({
      input,
      raw: { width, height, channels: 3 },
      left: (at % columns) * width,
      top: Math.floor(at / columns) * height,
    }));
    const sheet = sharp({ create }).composite(cells);
    return sheet.jpeg({ quality: SHEET_QUALITY }).toBuffer();
  },
};

/** The mark lets the server tell a bad picture from a stopped or slow process. */
function markingErrors(method) {
  return async (...args) => {
    try {
      return await method(...args);
    } catch (error) {
      throw Object.assign(error, { isBadPicture: true });
    }
  };
}

workerpool.worker(mapValues(METHODS, markingErrors));
