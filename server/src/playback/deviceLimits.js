import { hasTrueColours } from '../media/pictureFilters';

const NAMES = {
  h264: 'H.264',
  mpeg1video: 'MPEG-1',
  mpeg2video: 'MPEG-2',
  mpeg4: 'MPEG-4',
  msmpeg4v3: 'DivX 3',
  vc1: 'VC-1',
  dvvideo: 'DV',
  prores: 'ProRes',
  ac3: 'Dolby Digital',
  eac3: 'Dolby Digital Plus',
  truehd: 'Dolby TrueHD',
  opus: 'Opus',
  vorbis: 'Vorbis',
};

const TWO_LAYER_DOLBY_PROFILES = [4, 7];

export const nameOfCodec = codec =>
  NAMES[codec] ?? codec.split('_')[0].toUpperCase();

/** Only disc players decode a second layer, and it can stop a phone's decoder. */
export const hasSecondDolbyLayer = video =>
  TWO_LAYER_DOLBY_PROFILES.includes(video?.dolbyVision?.profile);

export const showsDolbyVision = (video, device) =>
  Boolean(video.dolbyVision) &&
  !hasSecondDolbyLayer(video) &&
  device.hdr.includes('dolbyvision');

function decoderLimit(video, device) {
  const name = nameOfCodec(video.codec);
  const lines = Math.min(video.width, video.height);
  const decoders = device.video.filter(({ codec }) => codec === video.codec);
  const deepEnough = decoders.filter(one => one.maxBitDepth >= video.bitDepth);
  if (decoders.length === 0) {
    return `This device can't play ${name} video.`;
  }
  if (deepEnough.length === 0) {
    return `This device can't play ${video.bitDepth}-bit ${name} video.`;
  }
  if (deepEnough.every(({ maxHeight }) => maxHeight && maxHeight < lines)) {
    return `This device can't play ${name} video at ${lines}p.`;
  }
  if (!/^yuvj?420p/.test(video.pixelFormat)) {
    return "This device can't play this video's studio colour format.";
  }
  return video.isInterlaced ? "This device can't play interlaced video." : null;
}

function screenLimit(video, device) {
  if (showsDolbyVision(video, device)) {
    return null;
  }
  if (!hasTrueColours(video)) {
    return "This device can't show Dolby Vision.";
  }
  const isShown = !video.hdr || device.hdr.includes(video.hdr);
  return isShown ? null : "This screen can't show this video's HDR.";
}

/** Why a device can't show a probed video as it is, or null where it can. */
export const videoLimit = (video, device) =>
  decoderLimit(video, device) ?? screenLimit(video, device);

/** The same for an audio track. */
export const audioLimit = (track, device) =>
  device.audio.includes(track.codec)
    ? null
    : `This device can't play ${nameOfCodec(track.codec)} sound.`;
