import { fitPicture } from '../media/pictureFilters';
import { boxOf, rungOf, RUNGS } from '../streaming/rungs';

// Only a file's average bitrate is known, and its busy scenes run well over that.
const AVERAGE_SHARE_OF_RUNG = 0.6;

const videoOf = version => version.files[0].probe.video;

function averageBitrate({ files, durationSec }) {
  const bytes = files.reduce((total, file) => total + file.size, 0);
  return Math.ceil((8 * bytes) / durationSec);
}

export function fitsBox(video, rung) {
  const { maxWidth, maxHeight } = boxOf(rung, video);
  return video.width <= maxWidth && video.height <= maxHeight;
}

/** The smallest rung that a version's picture fits in, and all those below it. */
export function rungsFor(version) {
  const holdsIt = rung => fitsBox(videoOf(version), rung);
  return videoOf(version)
    ? RUNGS.slice(Math.max(0, RUNGS.findLastIndex(holdsIt)))
    : [];
}

/** Whether a version already has a rung's size and bitrate or less, and is not HDR. */
export const isWithinRung = (version, rung) =>
  averageBitrate(version) <= rung.bitrate * AVERAGE_SHARE_OF_RUNG &&
  version.files.every(
    ({ probe: { video } }) =>
      fitsBox(video, rung) && !video.hdr && !video.dolbyVision,
  );

/** `{ bitrate, width, height }` of what a plan sends. Sound has no size. */
export function whatIsSent(version, { method, quality }) {
  const video = videoOf(version);
  const rung = method === 'transcode' && rungOf(quality);
  if (rung) {
    return { bitrate: rung.bitrate, ...fitPicture(video, boxOf(rung, video)) };
  }
  return {
    bitrate: averageBitrate(version),
    width: video?.width ?? null,
    height: video?.height ?? null,
  };
}
