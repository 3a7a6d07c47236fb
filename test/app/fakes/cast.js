import { createWatchedStore } from '../../../src/utils/createWatchedStore';
import {
  DISPLAY_CAPABILITIES,
  NOT_CASTING,
} from '../../../src/platform/castState';

const DISPLAY = { id: 'display-1', name: 'Living room TV' };

/**
 * One display. `isStarted` tells whether Cast was ever woken, `media` holds
 * what was loaded, and `update({ positionSec })` is news from the display.
 */
export function createFakeCast() {
  const { get, update, subscribe } = createWatchedStore(NOT_CASTING);

  const cast = {
    isStarted: false,
    media: null,
    update,
    subscribe,
    current: get,
    capabilities: async () => DISPLAY_CAPABILITIES,
    async findDisplays() {
      cast.isStarted = true;
      update({ displays: [DISPLAY] });
    },
    async stopFinding() {},
    connect: async () =>
      update({ connection: 'connected', displayName: DISPLAY.name }),
    disconnect: async () =>
      update({ connection: 'none', displayName: null, playback: 'idle' }),
    async load(media) {
      cast.media = media;
      update({ playback: 'playing', positionSec: media.startSec ?? 0 });
    },
    play: async () => update({ playback: 'playing' }),
    pause: async () => update({ playback: 'paused' }),
    seek: async positionSec => update({ positionSec }),
    async setSubtitle(subtitleId) {
      cast.media = { ...cast.media, subtitleId };
    },
  };
  return cast;
}
