import { burnedIdOf } from '../../lib/trackChoice';
import { firstAutoQuality } from './autoQuality';

/** The `quality` that the viewer wants and the rung that Auto would start on. */
export const firstQualities = ({ settings, transport }) => ({
  quality: settings.get().defaultQuality,
  autoQuality: firstAutoQuality(transport.get().link),
});

/** Asks a source for what a player's state calls for, from `startSec`. */
export async function streamRequest({ platform }, state, startSec) {
  const { quality, autoQuality, trackChoices } = state;
  const output = state.isCasting ? platform.cast : platform.video;
  return {
    device: {
      ...(await output.capabilities()),
      ...(state.needsHls && { containers: [] }),
      ...(state.needsConverting && { video: [] }),
    },
    quality: quality === 'auto' ? autoQuality : quality,
    audioTrackId: trackChoices.audio?.id ?? null,
    burnSubtitleId: burnedIdOf(trackChoices.subtitle),
    // Older Cast displays take picture and sound together only in MPEG-TS.
    prefersFmp4: !state.isCasting,
    startSec,
  };
}
