import { inputArgs } from '../ffmpeg/inputArgs';
import { words } from '../ffmpeg/words';
import {
  copyAudioArgs,
  encodeAudioArgs,
  stereoOf,
} from '../streaming/encode/audioArgs';
import { MUXER_ARGS } from '../streaming/encode/runArgs';
import { copyVideoArgs, encodeVideoArgs } from '../streaming/encode/videoArgs';
import { rungOf } from '../streaming/rungs';

export const SEGMENT_SEC = 1;

const TO_AAC = 'aac -aac_coder fast -b:a 192k -ar 48000 -ac 2';
// This puts 0.15 s of sound in a packet. Given one frame, ffprobe takes MP2 for MP3.
const TO_TS = '-f mpegts -muxdelay 0.3';

// With one programme there is no need to listen for five seconds for others.
const ONE_PROGRAMME = words('-f mpegts -scan_all_pmts 0');
const RECEIVED = [...ONE_PROGRAMME, ...inputArgs('pipe:0')];

// ffmpeg would otherwise spend seconds making sure of sound that begins in the
// middle of a frame, and waiting for a picture that never comes.
const probeLimitsFor = ({ isSoundOnly }) =>
  isSoundOnly ? words('-formatprobesize 16384 -analyzeduration 300000') : [];

export const probeArgs = source => [
  ...probeLimitsFor(source),
  ...words('-of json -show_format -show_streams'),
  ...RECEIVED,
];

function receivedTracks({ isSoundOnly, isMaster, mayNeedAac }) {
  if (isSoundOnly) {
    return words(`-vn -c:a ${mayNeedAac ? TO_AAC : 'copy'}`);
  }
  // Among a master playlist's tracks, ffmpeg picks the best by itself.
  return words(isMaster ? '-c copy' : '-map 0:V:0? -map 0:a:0? -c copy');
}

/** The run that writes a source's picture and sound to standard output as MPEG-TS, ready to be cut. */
export const receiveArgs = (input, source) => [
  ...probeLimitsFor(source),
  ...(source.isTransportStream ? ONE_PROGRAMME : []),
  ...input,
  ...receivedTracks(source),
  ...words(`-sn -dn -map_metadata -1 ${TO_TS} pipe:1`),
];

function videoArgs({ video }, plan, { encoder, hasZscale }) {
  if (!video) {
    return [];
  }
  if (plan.method === 'copy') {
    return copyVideoArgs({ video, keepsDolbyVision: plan.keepsDolbyVision });
  }
  return [
    ...encodeVideoArgs({
      video,
      encoder,
      hasZscale,
      rung: rungOf(plan.quality),
    }),
    ...['-force_key_frames', `expr:gte(t,n_forced*${SEGMENT_SEC})`],
  ];
}

function audioArgs({ audio: [track] }, plan) {
  if (!track) {
    return [];
  }
  if (plan.copiesAudio) {
    const needsMp4Header =
      track.codec === 'aac' && plan.segmentFormat === 'fmp4';
    return [
      ...copyAudioArgs(track),
      ...(needsMp4Header ? words('-bsf:a aac_adtstoasc') : []),
    ];
  }
  return encodeAudioArgs(
    `${stereoOf(track)},aresample=async=1`,
    rungOf(plan.quality)?.audioBitrate,
  );
}

/** A track that is announced but never sent must go, or players would wait for it. */
export const isSentAsReceived = ({ video, audio, announcedTracks }, plan) =>
  plan.method === 'copy' &&
  plan.segmentFormat === 'ts' &&
  plan.copiesAudio &&
  announcedTracks === (video ? 1 : 0) + audio.length;

/** The run that turns what was received into what a plan sends, ready to be cut. */
export const packArgs = (probe, plan, tools) => [
  ...RECEIVED,
  ...videoArgs(probe, plan, tools),
  ...audioArgs(probe, plan),
  ...words(MUXER_ARGS[plan.segmentFormat]),
  'pipe:1',
];
