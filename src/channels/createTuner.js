import { describeSlot, joinPoint } from '../lib/channelSlots';
import { pictureUrlOf } from '../lib/itemPicture';
import { createWatchedStore } from '../utils/createWatchedStore';
import {
  comingProgrammeOf,
  isLiveAt,
  isWorthWaitingFor,
  slotsToCome,
} from './changeover';
import { createListings } from './createListings';

const REFRESH_ON_TOUCH_AFTER_MS = 5000;
const FLIP_WITHOUT_ASKING_MS = 10_000;

const NOTHING_ON = { slot: null, coming: [], isLive: true, isInPause: false };

const stillOf = slot => slot && pictureUrlOf(slot.item, 'still');

/**
 * Plays a channel's slots on a player. A slot is an item with its times in the
 * schedule. The store holds:
 *
 * - `channel`, and the channels `up` and `down` from it.
 * - `slot`, which plays, and the slots that are `coming`. If those are all
 *   bumpers, `upNext` is the programme after them.
 * - `originMs`, the time in the schedule at which the playing item is at 0.
 * - `isInPause` while nothing is on, and `isOffAir` if that is the reason.
 * - `isLive`, and `isGone` once the channel is deleted or parked.
 * - `touchedAtMs`, when the viewer last seemed likely to change channel.
 */
export function createTuner({ client, session, serverSourceOf, player }) {
  const store = createWatchedStore({ up: null, down: null });
  const { update } = store;
  const listings = createListings({ client, session, store });
  const { serverNow } = listings;

  /** What the player is to load. A Cast display and the lock screen show the item's title. */
  function programmeFrom(startSec) {
    const { slot } = store.get();
    const next = comingProgrammeOf(store.get());
    if (!slot) {
      return { item: next?.item ?? null, source: null, startSec: 0 };
    }
    const item =
      slot.isFiller && next
        ? { ...slot.item, title: describeSlot(next).title }
        : slot.item;
    return { item, source: serverSourceOf(item.id), startSec };
  }

  const waitFor = coming => update({ ...NOTHING_ON, coming, isInPause: true });

  function join({ slots, upNext, isOffAir }, atMs) {
    const { slot, coming, offsetSec } = joinPoint(slots, atMs) ?? {};
    update({ upNext, isOffAir });
    if (!slot || isWorthWaitingFor(slot, Math.max(atMs, serverNow()))) {
      waitFor(slot ? [slot, ...coming] : []);
      return programmeFrom(0);
    }
    const originMs = Math.max(atMs, Date.parse(slot.start)) - offsetSec * 1000;
    update({ slot, coming, originMs, isInPause: false });
    player.state.update({ stillUrl: stillOf(slot) });
    return programmeFrom(offsetSec);
  }

  /** Finds what is on now, or what was on at `atMs`. */
  async function find({ signal }, atMs) {
    try {
      const live = await listings.askNow({ signal });
      const from = atMs && new Date(atMs).toISOString();
      const earlier = from && (await listings.ask({ from, signal })).channel;
      return join(earlier || live, atMs ?? serverNow());
    } catch (error) {
      if (error.status !== 404 || signal.aborted) {
        throw error;
      }
      return join({ slots: [] }, serverNow());
    }
  }

  /** If the channel comes with `slots`, its picture shows at once. */
  function load(channel, findProgramme) {
    const likely = joinPoint(channel.slots ?? [], serverNow())?.slot;
    const isOn = likely && !isWorthWaitingFor(likely, serverNow());
    update({ ...NOTHING_ON, channel, upNext: null, isGone: false });
    return player.load(findProgramme, {
      stillUrl: isOn ? stillOf(likely) : null,
    });
  }

  /** Joins what is on, or returns to the time `atMs` in the schedule. */
  function tune(channel, atMs) {
    const { up, down } = store.get();
    const isKnown =
      [up, down].includes(channel) &&
      listings.wasHeardWithin(FLIP_WITHOUT_ASKING_MS);
    update({ touchedAtMs: serverNow() });
    if (!isKnown) {
      return load(channel, options => find(options, atMs));
    }
    const loading = load(channel, async () =>
      join(store.get().channel, serverNow()),
    );
    listings.refresh();
    return loading;
  }

  const goLive = () => load(store.get().channel, find);

  const loadFromStart = () =>
    player.load(async () => programmeFrom(0), {
      stillUrl: stillOf(store.get().slot),
      isPrepared: true,
    });

  function playFromStart(changes) {
    const isLive = isLiveAt(changes.originMs, serverNow());
    update({ ...changes, isLive, isInPause: false });
    return loadFromStart();
  }

  /** Goes on to the next slot, or to the pause before it. */
  function advance() {
    const slots = slotsToCome(store.get(), serverNow());
    const [slot, ...coming] = slots;
    if (!slot) {
      return goLive();
    }
    if (isWorthWaitingFor(slot, serverNow())) {
      waitFor(slots);
      return loadFromStart();
    }
    return playFromStart({ slot, coming, originMs: Date.parse(slot.start) });
  }

  return {
    ...listings,
    get: store.get,
    subscribe: store.subscribe,
    watch: store.watch,
    update,
    tune,
    goLive,
    advance,
    repeatAt: originMs => playFromStart({ originMs }),
    startOver: () =>
      playFromStart({ originMs: Date.parse(store.get().slot.start) }),

    /** The time in the schedule that the video has reached. */
    shownMs: () =>
      store.get().originMs + player.playhead.get().positionSec * 1000,

    /** After a failure, a viewer who had chosen to be behind keeps their place. */
    retry: () => (store.get().isLive ? goLive() : player.retry()),

    refreshNeighbours() {
      update({ touchedAtMs: serverNow() });
      listings.refreshIfOlderThan(REFRESH_ON_TOUCH_AFTER_MS);
    },
  };
}
