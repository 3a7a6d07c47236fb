import sharp from 'sharp';
import { paint, SIZES } from '../art/pictures';

const ORIENTATION = { asStored: 1, turnClockwise: 6 };

const exifOf = (camera, takenAt) => ({
  IFD0: { Make: camera.make, Model: camera.model },
  IFD2: {
    DateTimeOriginal: takenAt.format('YYYY:MM:DD HH:mm:ss'),
    ExposureTime: '1/250',
    FNumber: `${camera.aperture * 10}/10`,
    FocalLength: `${camera.focalLengthMm}/1`,
    ISOSpeedRatings: String(camera.iso),
    LensModel: camera.lens,
  },
});

/** Writes a JPEG as a camera would: an upright one lies on its side, flagged. */
export async function encodePhoto(
  file,
  { subject, isUpright, camera, takenAt },
) {
  const picture = await paint(
    subject,
    isUpright ? SIZES.uprightPhoto : SIZES.photo,
  );
  const { data, info } = await picture
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  await sharp(data, { raw: { width, height, channels } })
    .rotate(isUpright ? -90 : 0)
    .withExif(exifOf(camera, takenAt))
    .withMetadata({
      orientation: isUpright ? ORIENTATION.turnClockwise : ORIENTATION.asStored,
    })
    .jpeg({ quality: 86 })
    .toFile(file);
}
