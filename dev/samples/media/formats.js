import { options } from './ffmpeg';

// Sound is kept as bare frames, so that loops join by putting bytes end to end.
const AAC = {
  extension: 'aac',
  codec: options('-c:a aac -aac_coder fast -b:a 48k -ac 2'),
};
const AC3 = { extension: 'ac3', codec: options('-c:a ac3 -b:a 192k -ac 6') };
const MP3 = {
  extension: 'mp3',
  codec: options(
    '-c:a libmp3lame -b:a 64k -ac 2 -write_xing 0 -id3v2_version 0',
  ),
};

const X264 = options(
  '-c:v libx264 -preset ultrafast -qp 28 -x264-params cabac=1:8x8dct=1:partitions=i8x8,i4x4:deblock=0,0:ipratio=1.8',
);
const x265 = (...extra) => [
  options('-c:v libx265 -preset ultrafast -crf 26 -x265-params'),
  ['log-level=error:bframes=0:open-gop=0:scenecut=0', ...extra].join(':'),
];

const everyChannel = formula =>
  `lutrgb=r='${formula}':g='${formula}':b='${formula}'`;
// The PQ curve of SMPTE ST 2084, with paper white at 203 of its 10,000 nits.
const LIGHT = 'pow(val/maxval*0.0203,0.1593)';
const TO_HDR10 = [
  'format=rgb48le',
  everyChannel('maxval*pow(val/maxval,2.2)'),
  'colorchannelmixer=.6274:.3293:.0433:0:.0691:.9195:.0114:0:.0164:.088:.8956:0',
  everyChannel(
    `maxval*pow((0.8359+18.8516*${LIGHT})/(1+18.6875*${LIGHT}),78.8438)`,
  ),
  'scale=out_color_matrix=bt2020,format=yuv420p10le',
].join(',');

const standard = {
  extension: 'mp4',
  width: 1280,
  height: 720,
  framesPerSec: 24,
  colourFilter: 'scale=out_color_matrix=bt709,format=yuv420p',
  colourTags: options(
    '-color_primaries bt709 -color_trc bt709 -colorspace bt709',
  ),
  codec: X264,
  sound: AAC,
};
const small = { ...standard, width: 854, height: 480 };

export const FORMATS = {
  standard,
  small,
  smallMkv: { ...small, extension: 'mkv' },
  fullHd: { ...standard, width: 1920, height: 1080 },
  upright: { ...standard, width: 720, height: 1280 },
  // A running clock cannot be looped, so it is encoded whole, at few frames.
  clocked: { ...small, extension: 'mkv', framesPerSec: 5, hasClock: true },
  hevc: { ...standard, extension: 'mkv', codec: x265(), sound: AC3 },
  hdr10: {
    ...standard,
    extension: 'mkv',
    isTenBit: true,
    colourFilter: TO_HDR10,
    colourTags: options(
      '-color_primaries bt2020 -color_trc smpte2084 -colorspace bt2020nc',
    ),
    codec: x265(
      'master-display=G(13250,34500)B(7500,3000)R(34000,16000)WP(15635,16450)L(10000000,50)',
      'max-cll=203,100',
    ),
  },
  oldAvi: {
    extension: 'avi',
    width: 512,
    height: 384,
    framesPerSec: 25,
    colourFilter: 'format=yuv420p',
    colourTags: [],
    codec: options('-c:v mpeg4 -vtag XVID -q:v 6'),
    sound: MP3,
  },
};
