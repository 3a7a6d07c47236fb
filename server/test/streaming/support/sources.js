import { makeMedia } from '../../support/media';

export const CUE_SEC = 4;
export const CLIP_SEC = 6;

/** x264 with reordered frames, and a keyframe only every `frames`. */
export const h264 = frames =>
  `-c:v libx264 -preset veryfast -g ${frames} -sc_threshold 0 -pix_fmt yuv420p`;

export const hevc = frames =>
  `-c:v libx265 -preset ultrafast -x265-params keyint=${frames}:scenecut=0:log-level=none`;

/**
 * Makes a clip that is black and silent until `cueSec`, and then white with a
 * tone, so that picture and sound can each be checked against the clock.
 */
export const clapper =
  (
    options,
    {
      rate = 25,
      videoSec = CLIP_SEC,
      audioSec = videoSec,
      cueSec = CUE_SEC,
    } = {},
  ) =>
  file =>
    makeMedia(
      file,
      `-f lavfi -i color=black:s=160x90:r=${rate}:d=${videoSec},drawbox=c=white:t=fill:enable='gte(t,${cueSec})'`,
      `-f lavfi -i aevalsrc='gte(t,${cueSec})*sin(2764*t)/2':d=${audioSec}:s=44100`,
      options,
    );
