import { fitPicture, pictureFilters } from '../../media/pictureFilters';
import { boxOf } from '../rungs';

// The rest of a rung's bitrate is left for the container and for bursts.
const MEDIA_SHARE = 0.88;

function filterGraph(options) {
  const { video, rung, encoder, hasZscale, subtitle, timing = [] } = options;
  const box = boxOf(rung, video);
  const filters = [...timing, pictureFilters(video, box, { hasZscale })];
  const picture = `[0:${video.index}]${filters.join(',')}`;
  const ending = encoder.upload ? `,${encoder.upload}[video]` : '[video]';
  if (!subtitle) {
    return picture + ending;
  }
  const { width, height } = fitPicture(video, box);
  return [
    `${picture}[picture]`,
    `[${subtitle}]scale=${width}:${height}[words]`,
    `[picture][words]overlay=eof_action=pass:repeatlast=0${ending}`,
  ].join(';');
}

/**
 * The output arguments that convert the first input's `video` to H.264 at a
 * `rung`, in any container. `subtitle` names a picture stream to burn in, such
 * as '0:3', and `timing` is filters that run before the rest. `hasZscale` is
 * FfmpegService's.
 */
export function encodeVideoArgs(options) {
  const { rung, encoder } = options;
  const maxBitrate = Math.round(rung.bitrate * MEDIA_SHARE - rung.audioBitrate);
  return [
    ...(encoder.deviceArgs ?? []),
    ...['-filter_complex', filterGraph(options), '-map', '[video]'],
    ...['-c:v', encoder.name, ...encoder.args(maxBitrate)],
    ...['-maxrate', `${maxBitrate}`, '-bufsize', `${maxBitrate}`],
  ];
}

function dolbyVisionArgs(keepsDolbyVision) {
  // ffmpeg writes Dolby's box only when told that it may. The units of types
  // 62 and 63 are Dolby's additions to the ordinary layer.
  return keepsDolbyVision
    ? ['-strict', 'unofficial']
    : ['-bsf:v', 'filter_units=remove_types=62|63'];
}

/** The output arguments that copy the first input's `video` untouched. */
export function copyVideoArgs({ video, keepsDolbyVision }) {
  const isHevc = video.codec === 'hevc';
  return [
    ...['-map', `0:${video.index}`, '-c:v', 'copy'],
    // Apple's players take HEVC only under this tag.
    ...(isHevc ? ['-tag:v', 'hvc1'] : []),
    ...(isHevc && video.dolbyVision ? dolbyVisionArgs(keepsDolbyVision) : []),
  ];
}
