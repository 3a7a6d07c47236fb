import { createAudioQueue } from '../../../dev/preview/standIns/createAudioQueue';
import { createEmitter } from '../../../src/utils/createEmitter';

/**
 * A silent player. `describe()` gives `{ tracks, index, repeat, state,
 * positionSec, rate, volume }`. `playTo(sec)` and `finishTrack()` pass time,
 * and `emit(event)` raises any other event.
 */
export function createFakeAudio() {
  const { subscribe, emit } = createEmitter();
  const player = { state: 'idle', positionSec: 0, rate: 1, volume: 1 };
  const queue = createAudioQueue({
    emit,
    onCurrent(track, startSec) {
      player.positionSec = startSec;
      player.state = track ? player.state : 'idle';
    },
  });

  function enter(state) {
    player.state = state;
    emit({ type: 'state', state });
  }

  function playTo(positionSec) {
    const { tracks, index } = queue.describe();
    const durationSec = tracks[index]?.durationSec ?? 0;
    player.positionSec = positionSec;
    emit({ type: 'progress', index, positionSec, durationSec });
  }

  return {
    ...queue.controls,
    subscribe,
    async setQueue(tracks, start) {
      queue.replace(tracks, start);
      enter('paused');
    },
    clear: async () => queue.replace([]),
    play: async () => enter('playing'),
    pause: async () => enter('paused'),
    retry: async () => enter('playing'),
    seek: async positionSec => playTo(positionSec),
    async setRate(rate) {
      player.rate = rate;
    },
    async setVolume(volume) {
      player.volume = volume;
    },
    describe: () => ({ ...queue.describe(), ...player }),
    emit,
    playTo,
    finishTrack() {
      if (!queue.advance()) {
        enter('ended');
      }
    },
  };
}
