import { AppState } from 'react-native';
import { isRunning } from './playerState';

const REPORT_EVERY_SEC = 10;

/**
 * Saves a player's position every ten seconds, and whenever it pauses, ends,
 * stops or goes to the background. It follows the playhead and uses no timer,
 * because Android stops timers in the background.
 */
export function reportProgress({ session, progress, views, state, playhead }) {
  // The last report may come after the profile has closed.
  const owner = session.owner();
  let unsaved = null;
  let savedSec = 0;

  async function save() {
    const entry = unsaved;
    unsaved = null;
    if (entry) {
      savedSec = entry.positionSec;
      await progress.report(entry, owner);
    }
  }

  playhead.subscribe(({ positionSec }) => {
    const { hasStarted, item, stream, rate } = state.get();
    if (!hasStarted) {
      savedSec = positionSec;
    } else if (positionSec !== savedSec) {
      unsaved = { itemId: item.id, versionId: stream.versionId, positionSec };
    }
    if (Math.abs(positionSec - savedSec) >= REPORT_EVERY_SEC * rate) {
      save();
    }
  });

  const appState = AppState.addEventListener('change', save);

  async function finish() {
    appState.remove();
    save();
    await progress.sync();
    await views.invalidate();
  }

  state.watch(isRunning, isOn => isOn || save());
  state.watch(({ item }) => item, save);
  state.watch(({ phase }) => phase === 'stopped', finish);
}
