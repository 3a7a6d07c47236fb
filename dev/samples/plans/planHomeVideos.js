import { BUMPERS, HOME_VIDEOS } from '../catalogue/homeVideos';
import { dateShot } from './dates';
import { inFolder, videoFiles } from './files';

function planHomeVideo(video) {
  const createdAt = dateShot(video);
  return inFolder(
    video.folder,
    videoFiles(video.title, { ...video, createdAt }),
    createdAt,
  );
}

export const planHomeVideos = () =>
  [...HOME_VIDEOS, ...BUMPERS].flatMap(planHomeVideo);
