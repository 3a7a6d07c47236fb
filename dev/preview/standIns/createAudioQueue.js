/**
 * The queue of a native audio player, for stand-ins that have none.
 * `onCurrent(track, startSec)` loads a track, or nothing when it is undefined.
 */
export function createAudioQueue({ emit, onCurrent }) {
  let tracks = [];
  let current;
  let repeat = 'off';

  // Each entry is an object of its own, since one track can be queued twice.
  const toEntries = list => list.map(track => ({ ...track }));
  const currentIndex = () => tracks.indexOf(current);

  function skipTo(index, startSec = 0) {
    current = tracks[index];
    onCurrent(current, startSec);
    emit(
      current
        ? { type: 'track', index, id: current.id }
        : { type: 'state', state: 'idle' },
    );
  }

  function replace(list, { index = 0, startSec = 0 } = {}) {
    tracks = toEntries(list);
    skipTo(index, startSec);
  }

  function remove(indexes) {
    const isKept = (_, index) => !indexes.includes(index);
    const keptBefore = tracks.slice(0, currentIndex()).filter(isKept).length;
    tracks = tracks.filter(isKept);
    if (currentIndex() === -1) {
      skipTo(keptBefore < tracks.length ? keptBefore : 0);
    }
  }

  function add(list, beforeIndex = tracks.length) {
    tracks.splice(beforeIndex, 0, ...toEntries(list));
    if (!current) {
      skipTo(0);
    }
  }

  /** Moves on from a finished track. False at the end of the queue. */
  function advance() {
    const index = currentIndex();
    const next = {
      off: index + 1,
      all: (index + 1) % tracks.length,
      one: index,
    }[repeat];
    if (next >= tracks.length) {
      return false;
    }
    skipTo(next);
    return true;
  }

  return {
    replace,
    advance,
    describe: () => ({ tracks: [...tracks], index: currentIndex(), repeat }),
    controls: {
      add: async (list, beforeIndex) => add(list, beforeIndex),
      remove: async indexes => remove(indexes),
      skipTo: async (index, startSec) => skipTo(index, startSec),
      async setRepeat(mode) {
        repeat = mode;
      },
    },
  };
}
