import { hasTrueColours } from '../media/pictureFilters';

// High profile at level 4.2, which covers 1080p at 60 frames a second.
const CONVERTED_VIDEO = 'avc1.64002a';
const H264_PROFILES = {
  'Constrained Baseline': '42e0',
  Baseline: '4200',
  Main: '4d40',
  'High 10': '6e00',
};

const twoDigits = (number, radix) => number.toString(radix).padStart(2, '0');
const levelOr = (video, usual) => (video.level > 0 ? video.level : usual);

const VIDEO_NAMES = {
  h264(video) {
    const profile = H264_PROFILES[video.profile] ?? '6400';
    return `avc1.${profile}${twoDigits(levelOr(video, 41), 16)}`;
  },
  hevc(video) {
    if (!hasTrueColours(video)) {
      const { profile, level } = video.dolbyVision;
      return `dvh1.${twoDigits(profile)}.${twoDigits(level)}`;
    }
    const profile = video.bitDepth > 8 ? '2.4' : '1.6';
    return `hvc1.${profile}.L${levelOr(video, 150)}.B0`;
  },
  av1: video =>
    `av01.0.${twoDigits(levelOr(video, 8))}M.${twoDigits(video.bitDepth)}`,
  vp9: ({ bitDepth }) => (bitDepth > 8 ? 'vp09.02.41.10' : 'vp09.00.41.08'),
};

const AUDIO_NAMES = { aac: 'mp4a.40.2', ac3: 'ac-3', eac3: 'ec-3' };

/** Whether HLS can carry a track with this codec as it is. */
export const fitsInHls = ({ codec }) =>
  codec in VIDEO_NAMES || codec in AUDIO_NAMES;

/**
 * An MP4 header with the tag that its video needs. Dolby Vision with no layer
 * beneath it has a tag of its own, which ffmpeg 5 cannot write.
 */
export function withCodecTag(header, video) {
  const text = header.toString('latin1');
  return hasTrueColours(video)
    ? header
    : Buffer.from(text.replace('hvc1', 'dvh1'), 'latin1');
}

/** What a playlist's CODECS attribute says of a file sent under a plan. */
export function codecNames({ video, audio }, plan) {
  const track = audio[plan.audioNo];
  const videoName =
    plan.method === 'copy'
      ? VIDEO_NAMES[video.codec](video)
      : video && CONVERTED_VIDEO;
  const audioName =
    track && AUDIO_NAMES[plan.copiesAudio ? track.codec : 'aac'];
  return [videoName, audioName].filter(Boolean).join(',');
}
