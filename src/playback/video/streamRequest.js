import { burnedIdOf } from '../../lib/trackChoice';
import { firstAutoQuality } from './autoQuality';

/** The `quality` that the viewer wants and the one that Auto would start on. */
export const firstQualities = ({ settings, transport }) => ({
  quality: settings.get().defaultQuality,
  autoQuality: firstAutoQuality(transport.get().link),
});

/** The request for a stream from `startSec`, in the quality and tracks of a player's `state`. */
export async function streamRequest(platform, state, startSec) {
  const { quality, autoQuality, trackChoices } = state;
  const output = state.isCasting ? platform.cast : platform.video;
  return {
    device: {
      ...(await output.capabilities()),
      // Claiming no containers forces HLS, and no video codecs a conversion.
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
