import { inputArgs } from '../../ffmpeg/inputArgs';
import { words } from '../../ffmpeg/words';

const TO_VIDEO = [
  'scale=out_color_matrix=bt709:out_range=tv',
  'format=yuv420p',
  'setsar=1',
  'setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709',
];
// With no B-frames, bare stretches can be joined end to end and timed by counting.
const BARE_H264 = words(
  '-c:v libx264 -preset veryfast -crf 20 -maxrate 12M -bufsize 12M -bf 0 -f h264',
);

/** Encodes exactly `count` loaded frames, holding one where the next is damaged. */
export function stretchArgs({ input, filters }, { count, frameRate }, output) {
  const steady = [
    `fps=${frameRate}:start_time=0`,
    `tpad=stop=${count}:stop_mode=clone`,
  ];
  return [
    ...input,
    ...['-map', '0:v:0', '-vf', [...filters, ...TO_VIDEO, ...steady].join(',')],
    ...['-frames:v', String(count), '-abort_on', 'empty_output'],
    ...BARE_H264,
    `file:${output}`,
  ];
}

/** Writes the first loaded frame to standard output as a PNG, uncompressed since it is not kept. */
export const stillArgs = ({ input, filters }) => [
  ...input,
  ...['-map', '0:v:0', '-vf', filters.join(',')],
  ...words('-frames:v 1 -pix_fmt rgb24 -c:v png -compression_level 0'),
  ...words('-f image2pipe pipe:1'),
];

const soundArgs = durationSec => [
  ...words('-map 1:a:0 -ac 2 -ar 48000 -c:a aac -b:a 192k'),
  ...['-af', `apad,atrim=end=${durationSec.toFixed(6)}`],
];

/** Joins the stretches on standard input with the input `sound`, if any. */
export const joinArgs = ({ frameRate, frameCount }, sound, output) => [
  ...['-f', 'h264', '-framerate', String(frameRate)],
  ...inputArgs('pipe:0', { formats: 'h264' }),
  ...(sound ? inputArgs(sound) : []),
  ...['-map', '0:v', '-c:v', 'copy', '-bsf:v', `setts=ts=N/${frameRate}/TB`],
  ...(sound ? soundArgs(frameCount / frameRate) : []),
  ...words('-map_metadata -1 -movflags +faststart -f mp4'),
  `file:${output}`,
];
