const isSame = (one, other) => one.id === other.id && one.url === other.url;

function sharedLength(one, other) {
  const index = one.findIndex(
    (track, at) => at >= other.length || !isSame(track, other[at]),
  );
  return index === -1 ? one.length : index;
}

const backwardsFrom = (list, start) => list.slice(start).reverse();

/** The one stretch in which two lists of tracks differ. */
function differenceOf(held, wanted) {
  const start = sharedLength(held, wanted);
  const tail = sharedLength(
    backwardsFrom(held, start),
    backwardsFrom(wanted, start),
  );
  return {
    start,
    removedCount: held.length - start - tail,
    added: wanted.slice(start, wanted.length - tail),
  };
}

/**
 * Keeps a record of the tracks that `platform.audio` holds. While it loads a
 * queue or skips, the native player sends events about tracks that it only
 * passes. `subscribe` leaves those out.
 */
export function createNativeQueue(audio) {
  let held = [];
  let activeId = null;
  // False from a load or a skip until the player reports on the expected track.
  let hasArrived = true;
  let releases = 0;

  const indexIn = (tracks, id) => tracks.findIndex(track => track.id === id);

  function expectTrack(id) {
    activeId = id;
    hasArrived = false;
  }

  /** Records `tracks` once `work` is done, unless `release` was called meanwhile. */
  async function holdAfter(work, tracks) {
    const releasesBefore = releases;
    await work();
    held = releases === releasesBefore ? tracks : [];
  }

  function load(tracks, id, startSec) {
    held = [];
    expectTrack(id);
    const start = { index: indexIn(tracks, id), startSec };
    return holdAfter(() => audio.setQueue(tracks, start), tracks);
  }

  async function patch(offset, before, after) {
    const { start, removedCount, added } = differenceOf(before, after);
    const index = offset + start;
    if (removedCount > 0) {
      await audio.remove(
        Array.from({ length: removedCount }, (_, at) => index + at),
      );
    }
    if (added.length > 0) {
      await audio.add(added, index);
    }
  }

  /** Changes what lies before and after the active track, which plays on. */
  function rearrange(tracks) {
    const old = held;
    const from = indexIn(old, activeId);
    const to = indexIn(tracks, activeId);
    const [earlier, later] = [tracks.slice(0, to), tracks.slice(to + 1)];
    return holdAfter(async () => {
      await patch(from + 1, old.slice(from + 1), later);
      await patch(0, old.slice(0, from), earlier);
    }, [...earlier, old[from], ...later]);
  }

  function shouldPassOn(event) {
    if (event.type === 'track') {
      const wasSkipping = !hasArrived;
      hasArrived ||= event.id === activeId;
      if (wasSkipping || event.id === activeId) {
        return false;
      }
      activeId = event.id;
    }
    if (event.type === 'progress') {
      const isOfActive = held[event.index]?.id === activeId;
      hasArrived ||= isOfActive;
      return isOfActive;
    }
    const isCausedBySkip =
      !hasArrived && ['paused', 'ended'].includes(event.state);
    return held.length > 0 && !isCausedBySkip;
  }

  return {
    load,
    rearrange,
    find: id => held[indexIn(held, id)],
    isActive: id => id === activeId,
    isLoaded: () => held.length > 0,
    subscribe: listener =>
      audio.subscribe(event => shouldPassOn(event) && listener(event)),

    skipTo(id, startSec) {
      expectTrack(id);
      return audio.skipTo(indexIn(held, id), startSec);
    },

    /** Forgets what the player holds, so that the next sync loads the queue again. */
    release() {
      held = [];
      releases += 1;
    },
  };
}
