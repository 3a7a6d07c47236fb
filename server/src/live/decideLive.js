import { decide } from '../playback/decide';
import { rungsFor } from '../playback/ladder';

const SOUND_BITRATE = 192e3;
const SOUND_OF_HLS = ['aac', 'mp3'];

const isPlayableSound = ({ video, audio: [track] }, device) =>
  !video &&
  SOUND_OF_HLS.includes(track.codec) &&
  device.audio.includes(track.codec);

// `decide` never copies sound alone, since a track is sent as its own file.
const withSoundCopied = choice => ({
  ...choice,
  plan: { ...choice.plan, method: 'copy', copiesAudio: true },
  originalBlockedBy: null,
});

/**
 * What `decide` gives for a live source, with the `version` that stands for it:
 * one second, at the bitrate that is usual for a picture of its size.
 */
export function decideLive(probe, { device, quality }) {
  const [rung] = rungsFor({ files: [{ probe }] });
  const size = (rung?.bitrate ?? SOUND_BITRATE) / 8;
  const version = { durationSec: 1, files: [{ probe, size, durationSec: 1 }] };
  const request = { quality, device: { ...device, containers: [] } };
  const choice = { ...decide(version, request), version };
  return isPlayableSound(probe, device) ? withSoundCopied(choice) : choice;
}
