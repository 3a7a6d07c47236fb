import { createEmitter } from '../../utils/createEmitter';
import { createTurns } from '../../utils/createTurns';
import { creditOf, isLive, isSpeech } from './musicState';
import { currentItemOf } from './queue';

const LOCK_SCREEN_PIXELS = 780;

/**
 * Keeps the native player in step with the state. That player is given the
 * whole queue, so it needs no JavaScript to go from one track to the next.
 */
export function createNativePlayer({
  audio,
  client,
  downloads,
  state,
  playhead,
  addresses,
  nativeQueue,
}) {
  const failures = createEmitter();
  const goneItems = createEmitter();
  // Calls to the player run one after another, and so do fetches of addresses.
  // The two wait separately, so that a slow server never holds the player up.
  const inPlayerTurn = createTurns();
  const inFetchTurn = createTurns();
  let applied = {};

  const coverOf = ({ artworkUrl }) =>
    downloads.pictureUrlOf(artworkUrl) ??
    client.addressOf(`${artworkUrl}?width=${LOCK_SCREEN_PIXELS}`);

  function toTrack({ key, item }) {
    const url = addresses.urlOf(item);
    return {
      id: key,
      url,
      isHls: url?.endsWith('.m3u8'),
      isLive: isLive(item),
      title: item.title,
      artist: creditOf(item),
      album: item.album,
      durationSec: item.durationSec,
      artworkUrl: item.artworkUrl && coverOf(item),
    };
  }

  /**
   * Resolves to the error if fetching fails, since the items that already have
   * an address can still play.
   */
  async function gatherAddresses() {
    const items = state.get().entries.map(entry => entry.item);
    const error = await addresses.gather(items).catch(thrown => thrown);
    const gone = items.filter(addresses.isGone);
    if (gone.length > 0) {
      gone.forEach(addresses.forget);
      goneItems.emit(gone);
    }
    return error;
  }

  /** A track whose address has changed plays on from its buffer, and is reloaded once it stalls. */
  function mustLoad({ id, url }) {
    const { isPlaying, isWaiting } = state.get();
    const isAudible = nativeQueue.isActive(id) && isPlaying && !isWaiting;
    const held = nativeQueue.find(id);
    return !held || (held.url !== url && !isAudible);
  }

  async function applyQueue(tracks, current) {
    const startSec = current.isLive ? 0 : playhead.get().positionSec;
    if (mustLoad(current)) {
      await nativeQueue.load(tracks, current.id, startSec);
      state.update({ isWaiting: true });
      return;
    }
    if (!nativeQueue.isActive(current.id)) {
      await nativeQueue.skipTo(current.id, startSec);
    }
    if (nativeQueue.isLoaded()) {
      await nativeQueue.rearrange(tracks);
    }
  }

  async function applySettings() {
    const now = state.get();
    const rate = isSpeech(currentItemOf(now)) ? now.speechRate : 1;
    if (rate !== applied.rate) {
      await audio.setRate(rate);
    }
    if (now.repeat !== applied.repeat) {
      await audio.setRepeat(now.repeat);
    }
    applied = { rate, repeat: now.repeat };
  }

  const isIdle = () => !state.get().isPlaying && !nativeQueue.isLoaded();

  /** Gives the native player the tracks whose addresses are known so far. */
  async function updatePlayer() {
    const { entries, currentKey } = state.get();
    const tracks = entries.map(toTrack).filter(track => track.url);
    const current = tracks.find(track => track.id === currentKey);
    if (!current || isIdle()) {
      return;
    }
    await applyQueue(tracks, current);
    await applySettings();
    const { isPlaying, isWaiting } = state.get();
    if (isPlaying && isWaiting && nativeQueue.isLoaded()) {
      await audio.play();
    }
  }

  async function sync() {
    const item = currentItemOf(state.get());
    if (!item || (await inPlayerTurn(isIdle))) {
      return;
    }
    // A downloaded track starts at once, before the others' addresses are fetched.
    if (downloads.canPlay(item.id)) {
      await inPlayerTurn(updatePlayer);
    }
    const error = await inFetchTurn(gatherAddresses);
    if (
      error &&
      item === currentItemOf(state.get()) &&
      !addresses.urlOf(item)
    ) {
      throw error;
    }
    await inPlayerTurn(updatePlayer);
  }

  return {
    /** Call this after any change of state. It resolves once the player matches it. */
    sync: () => sync().catch(failures.emit),

    /** Calls a listener with the error when the current item can't be loaded. */
    onFailure: failures.subscribe,

    /** Calls a listener with the queued items that have left the library. */
    onItemsGone: goneItems.subscribe,

    unload() {
      nativeQueue.release();
      return audio.clear();
    },
  };
}
