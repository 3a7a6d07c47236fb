const TRANSFERS = { hdr10: 'smpte2084', hlg: 'arib-std-b67' };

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

// Möbius leaves shadows and mid-tones as they are, and rolls off highlights.
const toneMap = hdr => [
  `zscale=tin=${TRANSFERS[hdr]}:pin=bt2020:min=bt2020nc:t=linear:p=bt2020:npl=100`,
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:desat=0',
  'zscale=t=bt709:m=bt709:r=tv',
];

/**
 * The ffmpeg filter chain that turns `probe.video` into progressive 8-bit SDR
 * frames with square pixels, of the size that `fitPicture` gives for the box
 * `{ maxWidth, maxHeight }`. ffmpeg has turned them upright before it.
 */
export function pictureFilters(video, box) {
  const { width, height } = fitPicture(video, box);
  return [
    ...(video.mayHaveFields ? ['yadif=deint=interlaced'] : []),
    // Scaling comes first because tone mapping is paid for by the pixel.
    `scale=${width}:${height}:out_range=tv`,
    'setsar=1',
    ...(video.hdr ? toneMap(video.hdr) : []),
    'format=yuv420p',
  ].join(',');
}
