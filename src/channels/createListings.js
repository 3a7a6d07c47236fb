import { fetchAiring } from '../api/channels';
import { isOnAir, slotsFrom } from '../lib/channelSlots';

/** Asks the server what is on, and keeps a tuner's store up to date with it. */
export function createListings({ client, session, store }) {
  const { update } = store;
  let { clockOffsetMs } = session.get();
  let askedAtMs = 0;
  let heardAtMs = 0;

  const serverNow = () => Date.now() + clockOffsetMs;
  const isTunedTo = id => store.get().channel.id === id;

  /** What is on this channel and its neighbours, now or at `from`. */
  async function ask(options = {}) {
    const { id } = store.get().channel;
    try {
      const airing = await fetchAiring(client, id, options);
      clockOffsetMs = Date.parse(airing.now) - Date.now();
      return airing;
    } catch (error) {
      if (error.status === 404 && isTunedTo(id)) {
        update({ isGone: true, coming: [], upNext: null });
      }
      throw error;
    }
  }

  /** Resolves to the channel as it is listed now, and notes its name and neighbours. */
  async function askNow(options) {
    askedAtMs = Date.now();
    const { channel, up, down } = await ask(options);
    if (isTunedTo(channel.id)) {
      heardAtMs = Date.now();
      update({ channel, up, down, isGone: false });
    }
    return channel;
  }

  /** Notes what follows `slot`, unless the tuner has moved on since asking. */
  function noteComing(slot, { id, slots, upNext, isOffAir }) {
    if (isTunedTo(id) && store.get().slot === slot) {
      const coming = slotsFrom(slots, slot?.end ?? serverNow());
      update({ coming, upNext, isOffAir });
    }
  }

  /** Learns what follows the slot that plays. It never rejects. */
  async function refreshComing() {
    const { slot } = store.get();
    const airing = await ask({ from: slot?.end }).catch(() => null);
    if (airing) {
      noteComing(slot, airing.channel);
    }
  }

  /** Follows any edit to the channel and its neighbours. It never rejects. */
  async function refresh() {
    const channel = await askNow().catch(() => null);
    if (!channel || !isTunedTo(channel.id)) {
      return;
    }
    const { slot } = store.get();
    if (!slot) {
      noteComing(slot, channel);
    } else if (isOnAir(slot, serverNow())) {
      // Only an answer for the slot's end says whether the channel goes off the air.
      noteComing(slot, { ...channel, isOffAir: store.get().isOffAir });
    } else {
      await refreshComing();
    }
  }

  return {
    serverNow,
    ask,
    askNow,
    refresh,
    refreshComing,
    refreshIfOlderThan: ageMs =>
      Math.abs(Date.now() - askedAtMs) >= ageMs && refresh(),
    wasHeardWithin: ageMs => Date.now() - heardAtMs < ageMs,
  };
}
