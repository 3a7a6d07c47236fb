import { toneMap } from './toneMap';

const even = pixels => Math.max(2, 2 * Math.round(pixels / 2));
const evenBelow = pixels => even(pixels - (pixels % 2));

/** The size of a probed video inside a box: never larger, with even sides. */
export function fitPicture(video, box = {}) {
  const { maxWidth = Infinity, maxHeight = Infinity } = box;
  const { width, height } = video;
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return {
    width: Math.min(even(width * scale), evenBelow(width)),
    height: Math.min(even(height * scale), evenBelow(height)),
  };
}

/**
 * False for Dolby Vision with no ordinary layer beneath it. ffmpeg decodes that
 * green and purple, so no picture may be made from it.
 */
export const hasTrueColours = video => video.dolbyVision?.hasFallback !== false;

/** HDR that names no matrix is in BT.2020's, which ffmpeg would not assume. */
const stateMatrix = ({ matrix }) =>
  `setparams=colorspace=${matrix === 'bt709' ? matrix : 'bt2020nc'}`;

/**
 * The ffmpeg filter chain that turns `probe.video` into progressive 8-bit SDR
 * frames with square pixels, of the size that `fitPicture` gives for the box
 * `{ maxWidth, maxHeight }`. ffmpeg has turned them upright before it.
 */
export function pictureFilters(video, box, { hasZscale }) {
  const { width, height } = fitPicture(video, box);
  const scale = `scale=${width}:${height}`;
  return [
    ...(video.mayHaveFields ? ['yadif=deint=interlaced'] : []),
    // Scaling comes first because it leaves fewer pixels to tone-map.
    ...(video.hdr
      ? [
          stateMatrix(video),
          scale,
          ...toneMap(video, { format: 'yuv420p', hasZscale }),
        ]
      : [`${scale}:out_range=tv`, 'format=yuv420p']),
    'setsar=1',
  ].join(',');
}
