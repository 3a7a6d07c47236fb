import { createEmitter } from '../../../src/utils/createEmitter';
import { attachSource, durationOf, playElement } from './attachSource';
import { createAudioQueue } from './createAudioQueue';

/** `platform.audio` on one audio element. */
export function createAudio() {
  const { subscribe, emit } = createEmitter();
  const element = new Audio();
  const queue = createAudioQueue({ emit, onCurrent: load });
  const enter = state => emit({ type: 'state', state });
  let wantsToPlay = false;
  let detach = null;

  function load(track, startSec) {
    detach?.();
    detach =
      track &&
      attachSource(element, { ...track, startSec }, ({ detail }) =>
        emit({ type: 'error', detail }),
      );
    if (track && wantsToPlay) {
      playElement(element);
    }
  }

  function reportProgress() {
    if (element.readyState > HTMLMediaElement.HAVE_NOTHING) {
      emit({
        type: 'progress',
        index: queue.describe().index,
        positionSec: element.currentTime,
        durationSec: durationOf(element),
      });
    }
  }

  element.ontimeupdate = reportProgress;
  element.onwaiting = () => enter('buffering');
  element.onplaying = () => enter('playing');
  element.onpause = () => !element.ended && enter('paused');
  element.onended = () => !queue.advance() && enter('ended');

  return {
    ...queue.controls,
    subscribe,
    async setQueue(tracks, start) {
      wantsToPlay = false;
      queue.replace(tracks, start);
      enter('paused');
    },
    async clear() {
      wantsToPlay = false;
      queue.replace([]);
    },
    async play() {
      wantsToPlay = true;
      element.muted = false;
      playElement(element);
    },
    async pause() {
      wantsToPlay = false;
      element.pause();
    },
    async retry() {
      const { tracks, index } = queue.describe();
      load(tracks[index], element.currentTime);
    },
    async seek(positionSec) {
      element.currentTime = positionSec;
    },
    async setRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
    },
    async setVolume(volume) {
      element.volume = volume;
    },
    describe: () => ({
      ...queue.describe(),
      isPlaying: !element.paused,
      positionSec: element.currentTime,
    }),
  };
}
