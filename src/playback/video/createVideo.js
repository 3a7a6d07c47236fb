import { createStore } from '../../utils/createStore';

/**
 * A store of the viewing that is under way, or null. A viewing is a video
 * being watched: `{ player, route() }`, where `route()` leads back to its screen.
 * It ends when that screen closes, unless it is playing on a Cast display.
 * There it ends with its video, or at a failure, unless it `recoversByItself`.
 */
export function createVideo({ platform, session }) {
  const store = createStore(null);
  let stopWatching = null;

  function stop() {
    const viewing = store.get();
    stopWatching?.();
    store.set(null);
    viewing?.player.stop();
  }

  function hide({ player, recoversByItself }) {
    const goesOn = ({ isCasting, phase }) =>
      isCasting && (recoversByItself || !['ended', 'failed'].includes(phase));
    if (goesOn(player.state.get())) {
      stopWatching = player.state.watch(goesOn, stop);
    } else {
      stop();
    }
  }

  /** Call as a viewing's screen opens. Returns what to call as it closes. */
  function show(viewing) {
    stopWatching?.();
    if (viewing !== store.get()) {
      stop();
      store.set(viewing);
    }
    return () => {
      if (viewing === store.get()) {
        hide(viewing);
      }
    };
  }

  function itemIdsOf(owner) {
    const item =
      session.isOpenFor(owner) && store.get()?.player.state.get().item;
    return item ? [item.id] : [];
  }

  function withdraw(owner, itemIds) {
    if (itemIdsOf(owner).some(id => itemIds.has(id))) {
      store.get().player.withdraw();
    }
  }

  session.onReset(() => {
    stop();
    platform.cast.disconnect();
  });

  return {
    get: store.get,
    subscribe: store.subscribe,
    show,
    stop,
    itemIdsOf,
    withdraw,
  };
}
