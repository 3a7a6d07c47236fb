import os from 'node:os';
import { words } from '../../ffmpeg/words';

// Each frame of lookahead and each thread holds the first segment back by one
// frame, and x264 would take one and a half threads for every core.
const X264_TUNING = [
  'subme=1:scenecut=0:rc-lookahead=3:sync-lookahead=0:b-pyramid=none',
  `threads=${Math.min(6, os.availableParallelism())}`,
].join(':');

/**
 * Each H.264 encoder has `args(maxBitrate)`. One that needs its frames on a
 * device also has `deviceArgs`, and an `upload` filter that ends the chain.
 */
export const SOFTWARE_ENCODER = {
  name: 'libx264',
  args: () => words(`-preset veryfast -crf 23 -x264-params ${X264_TUNING}`),
};

// Hardware has no quality setting that works on every chip, so it aims at a
// bitrate a little under the ceiling.
const aimUnder = options => maxBitrate =>
  words(`${options} -profile:v high -b:v ${Math.round(maxBitrate * 0.85)}`);

const videoToolbox = { name: 'h264_videotoolbox', args: aimUnder('-bf 0') };

const nvenc = {
  name: 'h264_nvenc',
  args: aimUnder('-preset p4 -rc vbr -forced-idr 1'),
};

const quickSync = {
  name: 'h264_qsv',
  upload: 'format=nv12',
  args: aimUnder('-preset veryfast -forced_idr 1'),
};

const vaapi = {
  name: 'h264_vaapi',
  deviceArgs: words('-init_hw_device vaapi=gpu -filter_hw_device gpu'),
  upload: 'format=nv12,hwupload',
  args: aimUnder('-rc_mode VBR'),
};

/** The hardware encoders worth a trial on a `process.platform`, best first. */
export function hardwareEncodersFor(platform) {
  const byPlatform = { darwin: [videoToolbox], win32: [nvenc, quickSync] };
  return byPlatform[platform] ?? [nvenc, vaapi, quickSync];
}
