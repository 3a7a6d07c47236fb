import { decide } from '../playback/decide';
import { rungsFor } from '../playback/ladder';

const SOUND_BITRATE = 192e3;

/**
 * What `decide` gives for a live source, with the `version` that stands for it:
 * one second, at the bitrate that is usual for a picture of its size.
 */
export function decideLive(probe, { device, quality }) {
  const [rung] = rungsFor({ files: [{ probe }] });
  const size = (rung?.bitrate ?? SOUND_BITRATE) / 8;
  const version = { durationSec: 1, files: [{ probe, size, durationSec: 1 }] };
  const request = { quality, device: { ...device, containers: [] } };
  return { ...decide(version, request), version };
}
