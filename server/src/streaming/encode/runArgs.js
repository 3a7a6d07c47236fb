import { inputArgs } from '../../ffmpeg/inputArgs';
import { rungOf } from '../rungs';
import {
  beginsWithFile,
  delayOf,
  frameGrid,
  TIMESTAMP_OFFSET_SEC,
} from '../timeline';
import { copyAudioArgs, encodeAudioArgs } from './audioArgs';
import { timedAudio, videoTiming } from './timing';
import { copyVideoArgs, encodeVideoArgs } from './videoArgs';

const AUDIO_LEAD_IN_SEC = 0.15;
const REORDERED_FRAMES = 4;
const LONGEST_SUBTITLE_SEC = 7;
const PICTURE_SUBTITLE_FORMATS = 'vobsub,mpeg,sup';

export const MUXER_ARGS = {
  // One audio frame to a packet, so that a segment can end after any of them.
  ts: '-f mpegts -mpegts_copyts 1 -muxdelay 0 -pes_payload_size 0',
  // Sound is mixed in with the pictures, so that a player can start on part of a segment.
  fmp4: '-f mp4 -frag_interleave 12 -use_editlist 0 -video_track_timescale 90000 -movflags frag_keyframe+delay_moov+default_base_moof+frag_discont+skip_trailer',
};

const seconds = value => value.toFixed(6);

/** Where in its file a run must start reading, so that all is decoded by `fromSec`. */
export function readFromSec({ plan, file, fromSec }) {
  const reorderingSec =
    plan.method === 'copy' ? REORDERED_FRAMES / frameGrid(file.probe).rate : 0;
  const subtitleSec = plan.burnSubtitleId ? LONGEST_SUBTITLE_SEC : 0;
  return Math.max(0, fromSec - AUDIO_LEAD_IN_SEC - reorderingSec - subtitleSec);
}

/**
 * Inside ffmpeg, time is counted from the first converted frame. `zeroSec` is
 * that moment in the file, and `zeroInItemSec` the same from the item's start, in
 * whole milliseconds so that it is a whole number of samples too.
 */
function clockOf({ plan, file }) {
  const hasGrid = plan.method === 'transcode' && file.probe.video;
  const zeroSec = hasGrid ? frameGrid(file.probe).firstFrameSec : 0;
  const zeroInItemSec = Math.round((file.offsetSec + zeroSec) * 1000) / 1000;
  return { zeroSec, zeroInItemSec };
}

function spanOf(run, track, fromSec) {
  const { probe, durationSec } = run.file;
  const { zeroSec } = clockOf(run);
  const endSec = track.endSec ? track.endSec - probe.startSec : durationSec;
  return {
    fromSec: fromSec - zeroSec,
    toSec: durationSec - zeroSec,
    trackStartSec: delayOf(track, probe) - zeroSec,
    trackEndSec: endSec - zeroSec,
  };
}

/**
 * ffmpeg decodes several frames just to learn what is in a file. Where the
 * header says it all, and the frames are to be decoded anyway, that is skipped.
 */
const canSkipAnalysis = ({ plan, file, subtitle }) =>
  plan.method === 'transcode' &&
  !subtitle &&
  ['mkv', 'mp4'].includes(file.probe.container) &&
  ['h264', 'hevc'].includes(file.probe.video?.codec);

function seekArgs({ file: { probe }, seekSec }) {
  // A seek to before the first picture would skip the sound up to it.
  const earliestSec = probe.video ? delayOf(probe.video, probe) : 0;
  const timestamp = seconds(probe.startSec + seekSec);
  // The filters do the trimming, since they may need a frame from long before.
  return seekSec > earliestSec
    ? ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', timestamp]
    : [];
}

function inputsOf(run) {
  const { file, input, soundInput, subtitle } = run;
  const { zeroSec } = clockOf(run);
  const media = [input, soundInput]
    .filter(Boolean)
    .flatMap(each => [
      ...(canSkipAnalysis(run) ? ['-nofind_stream_info'] : []),
      ...seekArgs(run),
      ...['-itsoffset', seconds(-file.probe.startSec - zeroSec)],
      ...inputArgs(each),
    ]);
  if (!subtitle?.input) {
    return media;
  }
  return [
    ...media,
    ...['-itsoffset', seconds(-zeroSec)],
    ...inputArgs(subtitle.input, { formats: PICTURE_SUBTITLE_FORMATS }),
  ];
}

function convertedVideo(run) {
  const { plan, file, fromSec, encoder, hasZscale, subtitle } = run;
  const { video } = file.probe;
  const { rate, firstFrameSec, framesPerSegment } = frameGrid(file.probe);
  const span = spanOf(run, video, Math.max(fromSec, firstFrameSec));
  return [
    ...encodeVideoArgs({
      video,
      encoder,
      hasZscale,
      rung: rungOf(plan.quality),
      timing: videoTiming(span, rate),
      subtitle: subtitle && `${subtitle.input ? 1 : 0}:${subtitle.streamIndex}`,
    }),
    ...['-fps_mode', 'passthrough', '-g', `${2 * framesPerSegment}`],
    '-force_key_frames',
    `expr:gte(t*${rate}+0.5,n_forced*${framesPerSegment})`,
  ];
}

function videoOf(run) {
  const { method, keepsDolbyVision } = run.plan;
  const { video } = run.file.probe;
  if (method === 'copy') {
    return copyVideoArgs({ video, keepsDolbyVision });
  }
  return video ? convertedVideo(run) : [];
}

function audioOf(run) {
  const { plan, file } = run;
  const { probe } = file;
  const track = probe.audio[plan.audioNo] ?? probe.audio[0];
  if (!track) {
    return [];
  }
  if (plan.copiesAudio) {
    return copyAudioArgs(track);
  }
  const earliestSec = beginsWithFile(track, probe) ? delayOf(track, probe) : 0;
  const span = spanOf(run, track, Math.max(readFromSec(run), earliestSec));
  return encodeAudioArgs(
    timedAudio(track, span, -clockOf(run).zeroInItemSec),
    rungOf(plan.quality)?.audioBitrate,
  );
}

/**
 * Reordered frames are decoded before they are shown, which leaves a hole at
 * the start for the player to seek over. Signed offsets close it. They need
 * closed GOPs for separate runs to agree, and only H.264 is checked for those.
 */
function muxerArgs({ plan: { segmentFormat }, file: { probe } }) {
  const isSigned = segmentFormat === 'fmp4' && probe.video.codec === 'h264';
  const flag = isSigned ? '+negative_cts_offsets' : '';
  return `${MUXER_ARGS[segmentFormat]}${flag}`.split(' ');
}

/**
 * The arguments of one run of ffmpeg, which writes `file` from `fromSec` to its
 * end to standard output, as `plan` says. A run also has the file's `input`,
 * the `seekSec` to open it at, an `encoder`, `hasZscale`, and perhaps a
 * `subtitle` to burn in, `{ streamIndex, input? }`, or a `soundInput` of its own.
 */
export function runArgs(run) {
  const offsetSec = TIMESTAMP_OFFSET_SEC + clockOf(run).zeroInItemSec;
  return [
    ...['-nostdin', '-copyts', ...inputsOf(run)],
    ...videoOf(run),
    ...audioOf(run),
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
    ...['-avoid_negative_ts', 'disabled'],
    ...['-output_ts_offset', seconds(offsetSec)],
    ...muxerArgs(run),
    'pipe:1',
  ];
}
