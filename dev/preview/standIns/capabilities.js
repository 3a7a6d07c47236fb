const CONTAINERS = {
  mp4: 'video/mp4',
  webm: 'video/webm',
  mp3: 'audio/mpeg',
  flac: 'audio/flac',
  ogg: 'audio/ogg',
  wav: 'audio/wav',
};

const VIDEO_CODECS = [
  { codec: 'h264', eightBit: 'avc1.640028' },
  { codec: 'hevc', eightBit: 'hvc1.1.6.L120.90', tenBit: 'hvc1.2.4.L120.90' },
  { codec: 'vp9', eightBit: 'vp09.00.40.08', tenBit: 'vp09.02.40.10' },
  { codec: 'av1', eightBit: 'av01.0.08M.08', tenBit: 'av01.0.08M.10' },
];

const AUDIO_CODECS = {
  aac: 'audio/mp4; codecs="mp4a.40.2"',
  mp3: 'audio/mpeg',
  ac3: 'audio/mp4; codecs="ac-3"',
  eac3: 'audio/mp4; codecs="ec-3"',
  alac: 'audio/mp4; codecs="alac"',
  flac: 'audio/flac',
  opus: 'audio/ogg; codecs="opus"',
  vorbis: 'audio/ogg; codecs="vorbis"',
  pcm_s16le: 'audio/wav; codecs="1"',
};

const canPlay = type =>
  document.createElement('video').canPlayType(type) !== '';
const canDecode = codec =>
  MediaSource.isTypeSupported(`video/mp4; codecs="${codec}"`);
const playableOf = types =>
  Object.keys(types).filter(name => canPlay(types[name]));

/** What this browser says that it can play. */
export function browserCapabilities() {
  return {
    containers: playableOf(CONTAINERS),
    video: VIDEO_CODECS.filter(({ eightBit }) => canDecode(eightBit)).map(
      ({ codec, tenBit }) => ({
        codec,
        maxBitDepth: tenBit && canDecode(tenBit) ? 10 : 8,
      }),
    ),
    audio: playableOf(AUDIO_CODECS),
    hdr: matchMedia('(dynamic-range: high)').matches ? ['hdr10', 'hlg'] : [],
  };
}
