import { readVideo } from './readVideo';

const CONTAINERS = { mov: 'mp4', matroska: 'mkv', mpegts: 'ts' };
const WEBM_CODECS = ['vp8', 'vp9', 'av1', 'opus', 'vorbis', 'webvtt'];
const SDH_TITLE = /\b(sdh|cc|hearing.impaired)\b/i;

/** Containers differ in the case of their tags' names. */
function tagOf({ tags = {} }, name) {
  const key = Object.keys(tags).find(found => found.toLowerCase() === name);
  return tags[key]?.trim() || null;
}

function readContainer(format, streams) {
  const [name] = format.format_name.split(',');
  const isWebm =
    name === 'matroska' &&
    streams.every(stream => WEBM_CODECS.includes(stream.codec_name));
  return isWebm ? 'webm' : CONTAINERS[name] ?? name;
}

function readTrack(stream) {
  const lang = tagOf(stream, 'language');
  return {
    index: stream.index,
    codec: stream.codec_name ?? 'unknown',
    lang: lang === 'und' ? null : lang,
    title: tagOf(stream, 'title') ?? tagOf(stream, 'name'),
    isDefault: stream.disposition.default === 1,
  };
}

const readAudio = stream => ({
  ...readTrack(stream),
  profile: stream.profile ?? null,
  channels: stream.channels,
  sampleRate: Number(stream.sample_rate),
  bitrate: Number(stream.bit_rate) || null,
});

function readSubtitle(stream) {
  const track = readTrack(stream);
  const title = track.title ?? '';
  return {
    ...track,
    isForced: stream.disposition.forced === 1 || /\bforced\b/i.test(title),
    isSdh: stream.disposition.hearing_impaired === 1 || SDH_TITLE.test(title),
  };
}

const readChapter = chapter => ({
  startSec: Math.max(0, Number(chapter.start_time)),
  endSec: Number(chapter.end_time),
  title: tagOf(chapter, 'title'),
});

/**
 * ffprobe's report, as what is stored in `files.probe`. `startSec` is the
 * timestamp at which the file begins, and `video` is null for sound alone.
 */
export function readProbe({ format, streams, chapters = [] }) {
  const ofType = type => streams.filter(stream => stream.codec_type === type);
  const video = ofType('video').find(
    stream => !stream.disposition.attached_pic && stream.width > 0,
  );
  return {
    container: readContainer(format, streams),
    startSec: Number(format.start_time) || 0,
    durationSec: Number(format.duration) || null,
    bitrate: Number(format.bit_rate) || null,
    video: video ? readVideo(video) : null,
    // Broadcasts announce tracks that they never send.
    audio: ofType('audio')
      .filter(stream => stream.channels > 0)
      .map(readAudio),
    subtitles: ofType('subtitle').map(readSubtitle),
    chapters: chapters.map(readChapter),
  };
}
