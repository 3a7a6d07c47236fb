import { createStore } from '../../../src/utils/createStore';
import {
  DISPLAY_CAPABILITIES,
  NOT_CASTING,
} from '../../../src/platform/castState';
import { attachSource, playElement } from './attachSource';

const DISPLAY = { id: 'pretend-display', name: 'Living room TV' };

/**
 * A pretend display: an unseen, silent video element that fetches the stream
 * and its subtitles as a Cast device does, from another origin with no token.
 */
export function createCast() {
  const state = createStore(NOT_CASTING);
  const update = changes => state.set({ ...state.get(), ...changes });
  const screen = document.createElement('video');
  let media = null;
  let detach = null;

  screen.crossOrigin = 'anonymous';
  screen.muted = true;
  screen.onwaiting = () => update({ playback: 'buffering' });
  screen.onplaying = () => update({ playback: 'playing' });
  screen.onpause = () =>
    update({ playback: screen.ended ? 'ended' : 'paused' });
  screen.ontimeupdate = () =>
    screen.readyState > HTMLMediaElement.HAVE_METADATA &&
    update({ positionSec: screen.currentTime });

  function unload() {
    detach?.();
    detach = null;
    media = null;
  }

  async function setSubtitle(subtitleId) {
    media = { ...media, subtitleId };
    [...screen.textTracks].forEach(track => {
      track.mode = track.id === subtitleId ? 'showing' : 'disabled';
    });
  }

  async function load(next) {
    unload();
    media = next;
    update({ playback: 'buffering', positionSec: media.startSec ?? 0 });
    screen.replaceChildren(...(media.subtitles ?? []).map(toTrackElement));
    detach = attachSource(screen, media, () => update({ playback: 'failed' }));
    playElement(screen);
    await setSubtitle(media.subtitleId);
  }

  return {
    current: state.get,
    subscribe: state.subscribe,
    capabilities: async () => DISPLAY_CAPABILITIES,
    findDisplays: async () => update({ displays: [DISPLAY] }),
    async stopFinding() {},
    connect: async () =>
      update({ connection: 'connected', displayName: DISPLAY.name }),
    async disconnect() {
      unload();
      update({ connection: 'none', displayName: null, playback: 'idle' });
    },
    load,
    setSubtitle,
    play: async () => playElement(screen),
    pause: async () => screen.pause(),
    async seek(positionSec) {
      screen.currentTime = positionSec;
    },
    describe: () => ({ ...state.get(), media }),
  };
}

const toTrackElement = ({ id, url }) =>
  Object.assign(document.createElement('track'), { id, src: url });
