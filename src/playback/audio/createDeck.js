import { createTurns } from '../../utils/createTurns';
import { creditOf, isLive, isSpeech } from './musicState';
import { currentItemOf } from './queue';

const LOCK_SCREEN_PIXELS = 780;

/**
 * Keeps the native player in step with the state. That player is given the
 * whole queue, so it needs no JavaScript to go from one track to the next.
 * `onGone(items)` hears of items that have left the library, and
 * `onFailure(error)` that the current one can't be loaded.
 */
export function createDeck(parts, { onGone, onFailure }) {
  const { services, state, playhead, addresses, native } = parts;
  const { audio } = services.platform;
  const inTurn = createTurns();
  const inTurnToAsk = createTurns();
  let told = {};

  const coverOf = ({ artworkUrl }) =>
    services.downloads.pictureUrlOf(artworkUrl) ??
    services.client.addressOf(`${artworkUrl}?width=${LOCK_SCREEN_PIXELS}`);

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

  /** Resolves to the error, if any: what has an address already can still play. */
  async function gatherAddresses() {
    const items = state.get().entries.map(entry => entry.item);
    const error = await addresses.gather(items).catch(thrown => thrown);
    const gone = items.filter(addresses.isGone);
    if (gone.length > 0) {
      gone.forEach(addresses.forget);
      onGone(gone);
    }
    return error;
  }

  /** A track that still sounds keeps its old address until it runs dry. */
  function mustLoad({ id, url }) {
    const { isPlaying, isWaiting } = state.get();
    const isSounding = native.isActive(id) && isPlaying && !isWaiting;
    const held = native.find(id);
    return !held || (held.url !== url && !isSounding);
  }

  async function handOver(tracks, current) {
    const startSec = current.isLive ? 0 : playhead.get().positionSec;
    if (mustLoad(current)) {
      await native.load(tracks, current.id, startSec);
      state.update({ isWaiting: true });
      return;
    }
    if (!native.isActive(current.id)) {
      await native.skipTo(current.id, startSec);
    }
    if (native.isLoaded()) {
      await native.rearrange(tracks);
    }
  }

  async function matchSettings() {
    const now = state.get();
    const rate = isSpeech(currentItemOf(now)) ? now.speechRate : 1;
    if (rate !== told.rate) {
      await audio.setRate(rate);
    }
    if (now.repeat !== told.repeat) {
      await audio.setRepeat(now.repeat);
    }
    told = { rate, repeat: now.repeat };
  }

  const isIdle = () => !state.get().isPlaying && !native.isLoaded();

  /** Gives the native player what has an address so far. */
  async function follow() {
    const { entries, currentKey } = state.get();
    const tracks = entries.map(toTrack).filter(track => track.url);
    const current = tracks.find(track => track.id === currentKey);
    if (!current || isIdle()) {
      return;
    }
    await handOver(tracks, current);
    await matchSettings();
    const { isPlaying, isWaiting } = state.get();
    if (isPlaying && isWaiting && native.isLoaded()) {
      await audio.play();
    }
  }

  async function catchUp() {
    const item = currentItemOf(state.get());
    if (!item || (await inTurn(isIdle))) {
      return;
    }
    // A download never waits for the addresses of the tracks round it.
    if (services.downloads.canPlay(item.id)) {
      await inTurn(follow);
    }
    const error = await inTurnToAsk(gatherAddresses);
    if (
      error &&
      item === currentItemOf(state.get()) &&
      !addresses.urlOf(item)
    ) {
      throw error;
    }
    await inTurn(follow);
  }

  return {
    /** Call after any change. It resolves once the native player has followed. */
    sync: () => catchUp().catch(onFailure),

    unload() {
      native.release();
      return audio.clear();
    },
  };
}
