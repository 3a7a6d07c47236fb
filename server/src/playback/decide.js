import { UnprocessableEntityException } from '@nestjs/common';
import { hasTrueColours } from '../media/pictureFilters';
import { DamagedFileException } from '../media/unplayable';
import { rungOf } from '../streaming/rungs';
import { planOriginal } from './planOriginal';
import { isWithinRung, rungsFor, whatIsSent } from './ladder';

const TRANSCODE = { method: 'transcode', segmentFormat: 'ts' };
const BURNING_IN = {
  plan: null,
  reason:
    'These subtitles are pictures, which have to be drawn into the video.',
};

/** Another episode's choice of track may not exist here. The default then plays. */
function chooseAudioNo({ audio }, audioTrackId) {
  const asked = audio.findIndex(track => `${track.index}` === audioTrackId);
  const marked = audio.findIndex(track => track.isDefault);
  return asked >= 0 ? asked : Math.max(0, marked);
}

function requireIntact({ files }) {
  const hasVideo = file => file.probe.video !== null;
  const isIntact = file =>
    file.durationSec > 0 && hasVideo(file) === hasVideo(files[0]);
  if (!files.every(isIntact)) {
    throw new DamagedFileException();
  }
}

/** Video that is small enough for the rung is not converted. Surround sound always is. */
function planRung(version, rung, options) {
  const track = version.files[0].probe.audio[options.audioNo];
  const audio = track?.channels > 2 ? [] : options.device.audio;
  const mayKeep = !options.burnSubtitleId && isWithinRung(version, rung);
  const device = { ...options.device, audio };
  const kept = mayKeep && planOriginal(version, { ...options, device }).plan;
  return { ...(kept || TRANSCODE), quality: rung.quality };
}

/** A plan for each quality that can be offered, best first. */
function planLadder(version, original, options) {
  const { video } = version.files[0].probe;
  // Converted sound still counts as Original, but converted video does not.
  const top = original.plan ?? (video ? null : TRANSCODE);
  const rungs = video && hasTrueColours(video) ? rungsFor(version) : [];
  return [
    ...(top ? [{ ...top, quality: 'original' }] : []),
    ...rungs.map(rung => planRung(version, rung, options)),
  ];
}

/**
 * The cheapest way to play a probed version as a playback request asks.
 * `hasIndex` says whether its files list their keyframes, which copying needs.
 *
 * The `plan` is all that is needed to make the stream again: `{ method,
 * quality, audioNo, burnSubtitleId, segmentFormat, copiesAudio,
 * keepsDolbyVision }`. The method is 'direct' for the file itself, 'copy' for
 * HLS with the file's own video, or 'transcode' for HLS that is converted.
 */
export function decide(version, request, { hasIndex = true } = {}) {
  requireIntact(version);
  const { device, quality, audioTrackId, burnSubtitleId, prefersFmp4 } =
    request;
  const audioNo = chooseAudioNo(version.files[0].probe, audioTrackId);
  const options = { device, audioNo, burnSubtitleId, prefersFmp4, hasIndex };
  const original = burnSubtitleId ? BURNING_IN : planOriginal(version, options);
  const ladder = planLadder(version, original, options);
  if (ladder.length === 0) {
    throw new UnprocessableEntityException(
      `${original.reason} This file is Dolby Vision only, so converting it would give the wrong colours.`,
    );
  }
  // A rung above the video's size gives way to the best one that is offered.
  const chosen =
    ladder.find(plan => plan.quality === quality) ??
    ladder.find(plan => rungOf(quality) && rungOf(plan.quality)) ??
    ladder[0];
  return {
    plan: { ...chosen, audioNo, ...(burnSubtitleId && { burnSubtitleId }) },
    originalBlockedBy: original.reason,
    needsIndex: [chosen, ladder[0]].some(plan => plan.method === 'copy'),
    rungs: ladder.map(plan => {
      const { bitrate, height } = whatIsSent(version, plan);
      return { quality: plan.quality, bitrate, height };
    }),
  };
}
