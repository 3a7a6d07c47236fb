import { KEYS } from '../../storage/keys';
import { INITIAL_STATE } from './musicState';
import { currentItemOf } from './queue';

const SAVE_EVERY_SEC = 5;

/**
 * Keeps each profile's queue across restarts, and brings it back paused. A
 * queue can have thousands of entries, so the position is stored separately.
 */
export function rememberQueue({
  storage,
  session,
  state,
  playhead,
  nativePlayer,
}) {
  let owner = null;
  let savedSec = 0;

  function saveEntries() {
    const { entries, unshuffledKeys, keysUsed, sourceName } = state.get();
    const queue = { entries, unshuffledKeys, keysUsed, sourceName };
    storage.write(KEYS.musicQueue(owner), queue);
  }

  function savePlace() {
    const { currentKey, repeat, speechRate } = state.get();
    savedSec = playhead.get().positionSec;
    const place = { currentKey, repeat, speechRate, positionSec: savedSec };
    storage.write(KEYS.musicPlace(owner), place);
  }

  function restore() {
    const opened = session.owner();
    const read = key => (opened && storage.read(key(opened))) ?? {};
    const { positionSec = 0, ...place } = read(KEYS.musicPlace);
    // With no owner, the changes below are not saved again.
    owner = null;
    state.set({ ...INITIAL_STATE, ...read(KEYS.musicQueue), ...place });
    const durationSec = currentItemOf(state.get())?.durationSec ?? 0;
    playhead.set({ positionSec, durationSec });
    savedSec = positionSec;
    owner = opened;
  }

  restore();
  state.watch(
    now => now.entries,
    () => owner && saveEntries(),
  );
  state.subscribe(() => owner && savePlace());
  playhead.subscribe(({ positionSec }) => {
    if (owner && Math.abs(positionSec - savedSec) >= SAVE_EVERY_SEC) {
      savePlace();
    }
  });
  session.onRestrict(restricted => {
    storage.remove(KEYS.musicQueue(restricted));
    storage.remove(KEYS.musicPlace(restricted));
  });
  return session.onReset(() => {
    nativePlayer.unload();
    restore();
  });
}
