import { useMemo } from 'react';
import { describeError } from '../api/ApiError';
import { selectionOf, shuffleOf, tracksOf } from '../playback/audio/selections';
import { showToast } from '../stores/toasts';
import { useServices } from './useServices';

let latestSelecting = null;

const toastError = error => showToast({ message: describeError(error) });

/** Plays or queues a track, an album, an artist or a shuffle, and says how that went. */
export function usePlayMusic() {
  const services = useServices();

  return useMemo(() => {
    const { music, session } = services;
    const owner = session.owner();

    // After two quick taps the later one plays, whichever the server answers
    // first.
    async function start(selecting, startSec) {
      latestSelecting = selecting;
      const { items, ...options } = await selecting;
      if (items.length === 0) {
        showToast({ message: 'There are no tracks to play' });
      } else if (selecting === latestSelecting && session.isOpenFor(owner)) {
        music.play(items, { ...options, startSec });
      }
    }

    async function enqueue(put, item, message) {
      const tracks = await tracksOf(services, item);
      if (session.isOpenFor(owner) && (await put(tracks))) {
        showToast({ message });
      }
    }

    return {
      play: (item, { startSec } = {}) =>
        start(selectionOf(services, item), startSec).catch(toastError),
      shuffle: (filter, name) =>
        start(shuffleOf(services, filter, name)).catch(toastError),
      playNext: item =>
        enqueue(music.playNext, item, 'Playing next').catch(toastError),
      add: item =>
        enqueue(music.add, item, 'Added to the queue').catch(toastError),
    };
  }, [services]);
}
