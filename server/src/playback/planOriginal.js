import { isOneFile } from '../media/versions';
import { fitsInHls } from '../streaming/codecNames';
import {
  audioLimit,
  hasSecondDolbyLayer,
  nameOfCodec,
  showsDolbyVision,
  videoLimit,
} from './deviceLimits';

const AUDIO_SHORTFALL_SEC = 1;

const blocked = reason => ({ plan: null, reason });

/** A player given a whole file picks the first track, or one marked default. */
const isPickedByDefault = (audio, audioNo) =>
  audioNo === 0 && audio.findIndex(track => track.isDefault) <= 0;

function playsAsFile(version, { device, audioNo }) {
  const [{ probe }] = version.files;
  const { container, video, audio } = probe;
  return (
    isOneFile(version) &&
    device.containers.includes(container) &&
    // Apple's players show nothing for HEVC under this tag.
    video?.codecTag !== 'hev1' &&
    !hasSecondDolbyLayer(video) &&
    (audio.length === 0 ||
      (isPickedByDefault(audio, audioNo) && !audioLimit(audio[0], device)))
  );
}

/** Segments carry no rotation, and players disagree on their pixel shape. */
const survivesCopying = video =>
  fitsInHls(video) && video.rotation === 0 && video.hasSquarePixels;

/** Players stall on a segment without sound, and only converting pads it with silence. */
const lastsAsLongAsVideo = (track, video) =>
  track.startSec - video.startSec < AUDIO_SHORTFALL_SEC &&
  (video.endSec ?? 0) - (track.endSec ?? Infinity) < AUDIO_SHORTFALL_SEC;

function whyAudioIsConverted({ video, audio }, { device, audioNo }) {
  const track = audio[audioNo] ?? audio[0];
  if (!track) {
    return null;
  }
  const canBeCopied = fitsInHls(track) && lastsAsLongAsVideo(track, video);
  const otherwise = `This file's ${nameOfCodec(
    track.codec,
  )} sound has to be converted.`;
  return audioLimit(track, device) ?? (canBeCopied ? null : otherwise);
}

function copyVideo(probes, options) {
  const { video } = probes[0];
  const reasons = probes.map(probe => whyAudioIsConverted(probe, options));
  const reason = reasons.find(Boolean) ?? null;
  const plan = {
    method: 'copy',
    segmentFormat:
      video.codec === 'h264' && !options.prefersFmp4 ? 'ts' : 'fmp4',
    copiesAudio: reason === null,
    keepsDolbyVision: probes.every(probe =>
      showsDolbyVision(probe.video, options.device),
    ),
  };
  return { plan, reason };
}

/**
 * How the file can be sent without converting its video, as `{ plan, reason }`.
 * `plan` is null where it can't. `reason` says why video or sound is converted.
 */
export function planOriginal(version, options) {
  const { device, audioNo, hasIndex } = options;
  const probes = version.files.map(file => file.probe);
  const [{ container, video, audio }] = probes;
  const limit = video
    ? probes.map(probe => videoLimit(probe.video, device)).find(Boolean)
    : audioLimit(audio[audioNo], device);
  if (limit) {
    return blocked(limit);
  }
  if (playsAsFile(version, options)) {
    return { plan: { method: 'direct' }, reason: null };
  }
  const canBeCopied = probe =>
    probe.video.codec === video.codec && survivesCopying(probe.video);
  return video && hasIndex && probes.every(canBeCopied)
    ? copyVideo(probes, options)
    : blocked(
        `This device can't play this ${container.toUpperCase()} file as it is.`,
      );
}
