import ExifReader from 'exifreader';
import sharp from 'sharp';
import { clockTimeIn } from '../clockTimes';
import {
  MAX_PICTURE_BYTES,
  MAX_PICTURE_PIXELS,
  TOO_MANY_PIXELS,
} from '../pictures';
import { cleanLine } from '../text';
import { UnreadableFile } from '../unreadableFile';
import { readPhotoRange } from './readPhotoRange';

const FIRST_READ_BYTES = 128 * 1024;
const LARGEST_HOSTED_READ_BYTES = 16 * 1024 * 1024;
const FIRST_SIDEWAYS_ORIENTATION = 5;
const OPTIONS = {
  expanded: true,
  includeOffsets: true,
  excludeTags: {
    mpf: true,
    icc: true,
    thumbnail: true,
    makerNotes: true,
    photoshop: true,
    gps: true,
  },
};

function parseTags(bytes) {
  try {
    return ExifReader.load(bytes, OPTIONS);
  } catch {
    return {};
  }
}

const isTooCostly = ({ isHosted, size }) =>
  isHosted && size > LARGEST_HOSTED_READ_BYTES;

/** A JPEG's details are at its start. In other formats they may be anywhere. */
async function loadTags(file, head) {
  const { read, size } = file;
  const tags = parseTags(head);
  const isComplete = tags.metadataRange?.complete || size <= FIRST_READ_BYTES;
  return isComplete || isTooCostly(file)
    ? tags
    : parseTags(await read(0, size));
}

function sizeInTags({ file, pngFile, exif }) {
  const header = pngFile ?? file;
  const width = header?.['Image Width']?.value;
  const height = header?.['Image Height']?.value;
  const isSideways = exif?.Orientation?.value >= FIRST_SIDEWAYS_ORIENTATION;
  return isSideways ? { width: height, height: width } : { width, height };
}

/** HEIC is turned and cropped by its container, which only its decoder knows. */
async function sizeByDecoder({ read, size }) {
  const measure = async length =>
    sharp(await read(0, length), { limitInputPixels: false }).metadata();
  const { autoOrient } = await measure(FIRST_READ_BYTES)
    .catch(() => measure(size))
    .catch(() => {
      throw new UnreadableFile('It is damaged, or is not a picture.');
    });
  return autoOrient;
}

function numberIn(tag) {
  const [numerator, denominator = 1] = [tag?.value].flat();
  const number = numerator / denominator;
  return Number.isFinite(number) && number > 0 ? number : null;
}

function cameraOf(exif = {}) {
  const details = Object.entries({
    make: cleanLine(exif.Make?.description),
    model: cleanLine(exif.Model?.description),
    lens: cleanLine(exif.LensModel?.description),
    fNumber: numberIn(exif.FNumber),
    exposureSec: numberIn(exif.ExposureTime),
    focalLengthMm: numberIn(exif.FocalLength),
    iso: Number([exif.ISOSpeedRatings?.value].flat()[0]),
  }).filter(([, value]) => value);
  return details.length > 0 ? Object.fromEntries(details) : null;
}

const firstTime = (...tags) =>
  tags.map(tag => clockTimeIn(tag?.description)).find(Boolean) ?? null;

/**
 * `{ width, height, hdr, takenAt, savedAt, cameraMeta }` of an open file. The size
 * is as shown, and `savedAt` is when a program last wrote the file.
 */
export async function readPhotoHeader(file) {
  if (file.size > MAX_PICTURE_BYTES) {
    throw new UnreadableFile(
      `It is larger than the limit of ${
        MAX_PICTURE_BYTES / 2 ** 20
      } MB for a picture.`,
    );
  }
  const head = await file.read(0, FIRST_READ_BYTES);
  const tags = await loadTags(file, head);
  const { exif, xmp, pngText } = tags;
  const stated = /^(?:jpeg|png)$/.test(tags.file?.FileType?.value)
    ? sizeInTags(tags)
    : {};
  const { width, height } =
    (stated.width && stated.height) || isTooCostly(file)
      ? stated
      : await sizeByDecoder(file);
  if (width * height > MAX_PICTURE_PIXELS) {
    throw new UnreadableFile(TOO_MANY_PIXELS);
  }
  return {
    width,
    height,
    hdr: Boolean(readPhotoRange(head)),
    takenAt: firstTime(
      exif?.DateTimeOriginal,
      xmp?.DateTimeOriginal,
      xmp?.DateCreated,
      exif?.DateTimeDigitized,
      xmp?.CreateDate,
      pngText?.['Creation Time'],
    ),
    savedAt: firstTime(exif?.DateTime),
    cameraMeta: cameraOf(exif),
  };
}
