import { fetchIptvAiring } from '../api/live';
import { createWatchedStore } from '../utils/createWatchedStore';
import { nowAndNext } from './listings';

const ASK_AGAIN_MS = 30_000;

/**
 * A tuner, as in createTuner.js, for items that are live streams. Only an IPTV
 * channel has slots and neighbours, which come from its `lineup`.
 */
export function createLiveTuner({
  client,
  session,
  serverSourceOf,
  player,
  lineup,
}) {
  const store = createWatchedStore({ isLive: true, up: null, down: null });
  const { update } = store;
  let askedAtMs = 0;

  function show(channel) {
    const nowMs = session.serverNow();
    const originMs = nowMs - player.playhead.get().positionSec * 1000;
    update({ channel, originMs, ...nowAndNext(channel.slots, nowMs) });
  }

  // The picture never waits for the guide, and plays on without it.
  async function askGuide() {
    const { id, kind } = store.get().channel;
    askedAtMs = Date.now();
    const airing =
      kind === 'iptv' &&
      (await fetchIptvAiring(client, id, lineup).catch(() => null));
    if (airing && store.get().channel.id === id) {
      update({ up: airing.up, down: airing.down });
      show(airing.channel);
    }
  }

  function tune(item) {
    show({ name: item.seriesTitle ?? item.title, slots: [], ...item });
    askGuide();
    const source = serverSourceOf(item.id);
    return player.load(async () => ({ item, source, startSec: 0 }), {
      stillUrl: item.kind === 'iptv' ? null : item.artworkUrl,
    });
  }

  /** Moves Now and Next on with the clock. */
  function review() {
    const { channel } = store.get();
    show(channel);
    const isRunningOut =
      channel.slots.length > 1 && store.get().coming.length === 0;
    if (isRunningOut && Date.now() - askedAtMs > ASK_AGAIN_MS) {
      askGuide();
    }
  }

  return { get: store.get, subscribe: store.subscribe, tune, review };
}
