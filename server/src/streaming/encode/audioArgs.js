export const SAMPLE_RATE = 48_000;
export const BEST_AUDIO_BITRATE = 256e3;

const TO_STEREO = `aresample=${SAMPLE_RATE}:ochl=stereo`;

// Speech is in the centre channel, which a plain downmix leaves at under a
// third of its level. This keeps most of it, and limits the peaks that follow.
const mixOf = side =>
  `F${side}=0.85*FC+0.6*F${side}+0.35*S${side}+0.35*B${side}+0.25*BC`;
const DOWNMIX = [
  'aformat=sample_fmts=fltp',
  `pan=stereo|${mixOf('L')}|${mixOf('R')}`,
  TO_STEREO,
  'alimiter=limit=0.95:level=0:latency=1',
];

const streamOf = ({ inputNo = 0, index }) => `${inputNo}:${index}`;

/** The start of a filter chain: a track, in stereo. */
export const stereoOf = track =>
  `[${streamOf(track)}]${track.channels > 2 ? DOWNMIX.join(',') : TO_STEREO}`;

/** The output arguments that encode a filter chain's sound as AAC. */
export const encodeAudioArgs = (chain, bitrate = BEST_AUDIO_BITRATE) => [
  ...['-filter_complex', `${chain}[audio]`, '-map', '[audio]'],
  ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', `${bitrate}`],
];

export const copyAudioArgs = track => [
  ...['-map', streamOf(track)],
  ...['-c:a', 'copy'],
];
