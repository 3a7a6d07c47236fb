import { PHOTO_FOLDERS } from '../catalogue/photos';
import { encodePhoto } from '../media/encodePhoto';
import { dateShot } from './dates';
import { inFolder, twoDigits } from './files';

const SHOTS_PER_DAY = 3;
const MINUTES_BETWEEN_SHOTS = 197;

function planShot(folder, shot, index) {
  const [scene, palette, upright] = shot.split(' ');
  const name = `IMG_${90 - folder.yearsAgo}${twoDigits(index + 1)}.jpg`;
  const date = dateShot(folder)
    .add(Math.floor(index / SHOTS_PER_DAY), 'day')
    .add((index % SHOTS_PER_DAY) * MINUTES_BETWEEN_SHOTS, 'minute');
  const photo = {
    subject: { title: name, scene, palette },
    isUpright: Boolean(upright),
    camera: folder.camera,
    takenAt: date,
  };
  return { name, date, write: file => encodePhoto(file, photo) };
}

export const planPhotos = () =>
  PHOTO_FOLDERS.flatMap(folder =>
    inFolder(
      folder.name,
      folder.shots.map((shot, i) => planShot(folder, shot, i)),
    ),
  );
