import { ApiError } from '../api/ApiError';
import { fetchAiring } from '../api/channels';
import { joinPoint } from '../lib/channelSlots';
import { pictureUrlOf } from '../lib/itemPicture';
import { createWatchedStore } from '../utils/createWatchedStore';

const NEIGHBOURS_FRESH_MS = 5000;
const OFF_AIR =
  'This channel is off the air, since nothing in the library matches its rules.';

/**
 * Plays a channel's slots on a player. A slot is an item with its times in the
 * schedule. The store holds the `channel`, the channels `up` and `down` from it,
 * the `slot` that plays, the slots that are `coming`, and `isLive`. `originMs`
 * is the time in the schedule at which the playing item is at position 0.
 */
export function createTuner({ client, session, serverSourceOf, player }) {
  const store = createWatchedStore({ up: null, down: null });
  const { update } = store;
  let neighboursAskedAtMs = 0;
  let { clockOffsetMs } = session.get();

  const serverNow = () => Date.now() + clockOffsetMs;
  const stillOf = slot => slot && pictureUrlOf(slot.item, 'still');

  const programmeOf = ({ item }, startSec) => ({
    item,
    source: serverSourceOf(item.id),
    startSec,
  });

  /** What is on this channel and its neighbours, now or at `from`. */
  async function ask(options = {}) {
    const { id } = store.get().channel;
    const airing = await fetchAiring(client, id, options);
    clockOffsetMs = Date.parse(airing.now) - Date.now();
    return airing;
  }

  async function refreshNeighbours() {
    if (Date.now() - neighboursAskedAtMs < NEIGHBOURS_FRESH_MS) {
      return;
    }
    neighboursAskedAtMs = Date.now();
    const airing = await ask().catch(() => null);
    if (airing?.channel.id === store.get().channel.id) {
      update({ up: airing.up, down: airing.down });
    }
  }

  async function findLive({ signal }) {
    neighboursAskedAtMs = Date.now();
    const { channel, up, down } = await ask({ signal });
    const joined = joinPoint(channel.slots, serverNow());
    update({ channel, up, down });
    if (!joined) {
      throw new ApiError(OFF_AIR, { status: 404 });
    }
    const { slot, coming, offsetSec } = joined;
    const joinedAtMs = Math.max(serverNow(), Date.parse(slot.start));
    update({ slot, coming, originMs: joinedAtMs - offsetSec * 1000 });
    player.state.update({ stillUrl: stillOf(slot) });
    return programmeOf(slot, offsetSec);
  }

  /** Joins what is on. If the channel comes with `slots`, its picture shows at once. */
  function tune(channel) {
    const likely = joinPoint(channel.slots ?? [], serverNow());
    update({ channel, slot: null, coming: [], isLive: true });
    return player.load(findLive, { stillUrl: stillOf(likely?.slot) });
  }

  function playFromStart(changes) {
    update(changes);
    const { slot } = store.get();
    return player.load(async () => programmeOf(slot, 0), {
      stillUrl: stillOf(slot),
      isPrepared: true,
    });
  }

  const goLive = () => tune(store.get().channel);

  function advance() {
    const [slot, ...coming] = store.get().coming;
    return slot
      ? playFromStart({ slot, coming, originMs: Date.parse(slot.start) })
      : goLive();
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    update,
    serverNow,
    ask,
    refreshNeighbours,
    tune,
    goLive,
    advance,
    repeatAt: originMs => playFromStart({ originMs }),
    startOver: () =>
      playFromStart({ originMs: Date.parse(store.get().slot.start) }),
  };
}
