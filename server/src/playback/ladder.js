import { fitPicture } from '../media/pictureFilters';
import { boxOf, rungOf, RUNGS } from '../streaming/rungs';

// A file's busy scenes run well over its average, which is all that is known.
const AVERAGE_SHARE_OF_RUNG = 0.6;

const videoOf = version => version.files[0].probe.video;

function averageBitrate({ files, durationSec }) {
  const bytes = files.reduce((total, file) => total + file.size, 0);
  return Math.ceil((8 * bytes) / durationSec);
}

function fitsBox(video, rung) {
  const { maxWidth, maxHeight } = boxOf(rung, video);
  return video.width <= maxWidth && video.height <= maxHeight;
}

/** The rungs that suit a version: the smallest that holds it, and those below. */
export function rungsFor(version) {
  const holdsIt = rung => fitsBox(videoOf(version), rung);
  return videoOf(version)
    ? RUNGS.slice(Math.max(0, RUNGS.findLastIndex(holdsIt)))
    : [];
}

/** Whether converting a version to a rung would have nothing to take away. */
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
