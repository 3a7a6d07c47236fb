import { readVideo } from './readVideo';

const CONTAINERS = { mov: 'mp4', matroska: 'mkv', mpegts: 'ts' };
const WEBM_CODECS = ['vp8', 'vp9', 'av1', 'opus', 'vorbis', 'webvtt'];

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

/** ffmpeg writes a Matroska duration as the time of the end, not as a length. */
const countsFromZero = format =>
  format.format_name.startsWith('matroska') &&
  /^Lavf/.test(tagOf(format, 'encoder'));

/** A Matroska track's duration is a tag, such as "01:42:07.120000000". */
const taggedSec = stream =>
  (tagOf(stream, 'duration') ?? '')
    .split(':')
    .reduce((total, field) => total * 60 + Number(field), 0);

/** The timestamps between which a stream or the file runs, where it says. */
function readSpan(part, format) {
  const startSec = Number(part.start_time ?? format.start_time ?? 0);
  const statedSec = Number(part.duration) || taggedSec(part);
  const fromSec = countsFromZero(format) ? 0 : startSec;
  return { startSec, endSec: statedSec ? fromSec + statedSec : null };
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

const readSubtitle = stream => ({
  ...readTrack(stream),
  isForced: stream.disposition.forced === 1,
  isSdh: stream.disposition.hearing_impaired === 1,
});

const readChapter = chapter => ({
  startSec: Math.max(0, Number(chapter.start_time)),
  endSec: Number(chapter.end_time),
  title: tagOf(chapter, 'title'),
});

/**
 * ffprobe's report, as what is stored in `files.probe`. `startSec` is the
 * timestamp at which the file begins, and `video` is null for sound alone.
 */
export function readProbe(report) {
  const { format, streams, chapters = [] } = report;
  const ofType = type => streams.filter(stream => stream.codec_type === type);
  const video = ofType('video').find(
    stream => !stream.disposition.attached_pic && stream.width > 0,
  );
  const { startSec, endSec } = readSpan(format, format);
  return {
    container: readContainer(format, streams),
    startSec,
    durationSec: endSec && endSec > startSec ? endSec - startSec : null,
    bitrate: Number(format.bit_rate) || null,
    video: video
      ? { ...readVideo(video, report), ...readSpan(video, format) }
      : null,
    // Broadcasts announce tracks that they never send.
    audio: ofType('audio')
      .filter(stream => stream.channels > 0)
      .map(stream => ({ ...readAudio(stream), ...readSpan(stream, format) })),
    subtitles: ofType('subtitle').map(readSubtitle),
    chapters: chapters.map(readChapter),
  };
}
