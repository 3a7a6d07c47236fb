import { NEIGHBOURS } from '../../contract/playback';
import { joinPoint } from '../lib/channelSlots';
import { isOnTelevision } from '../playback/video/playerState';
import { isWorthWaitingFor } from './changeover';

// A touch is answered once, as soon as what plays can spare the server, or not at all.
const TOUCH_COUNTS_FOR_MS = 10_000;
// A fresh answer about the neighbours arrives within this, and may correct them.
const CORRECTABLE_FOR_MS = 2000;
// Nobody sees the controls and taps one sooner than this.
const SOONEST_FLIP_MS = 600;
// The controls stay up this long, and a tap on one of them needs nothing new.
const SERVES_FOR_SEC = 3;
const BUFFER_TO_SPARE_SEC = 2;

function canSpareServer(player) {
  const now = player.state.get();
  if (now.phase !== 'playing') {
    return ['idle', 'failed'].includes(now.phase);
  }
  const { positionSec, bufferedSec } = player.playhead.get();
  const neededSec = Math.min(
    positionSec + BUFFER_TO_SPARE_SEC,
    now.stream.durationSec - 1,
  );
  // A television does not say how much it holds.
  return !now.isBuffering && (bufferedSec >= neededSec || isOnTelevision(now));
}

/** `{ item, startSec }` that a flip at `atMs` would play, or null in a pause. */
function startOf(channel, atMs) {
  const { slot, offsetSec } = joinPoint(channel.slots, atMs) ?? {};
  const isOn = slot && !isWorthWaitingFor(slot, atMs);
  return isOn ? { item: slot.item, startSec: offsetSec } : null;
}

/**
 * Has the server make the next seconds of the channels up and down ready, after
 * tuning and at each touch. A viewer who sits still costs the server nothing.
 */
export function prepareNeighbours({ prepare, player, tuner }) {
  const prepared = {};
  let answered = {};

  function prepareOne(neighbour) {
    const { [neighbour]: channel, channel: watched } = tuner.get();
    // Just after a flip, the neighbours are still those of the channel before.
    if (!channel || channel.id === watched.id) {
      return;
    }
    const wanted = startOf(channel, tuner.serverNow() + SOONEST_FLIP_MS);
    const earlier = prepared[neighbour];
    const isReady =
      earlier?.watchedId === watched.id &&
      earlier.item.id === wanted?.item.id &&
      Math.abs(wanted.startSec - earlier.startSec) < SERVES_FOR_SEC;
    if (wanted && !isReady) {
      prepared[neighbour] = { ...wanted, watchedId: watched.id };
      prepare(wanted, { startSec: wanted.startSec, neighbour });
    }
  }

  function review() {
    const { touchedAtMs, up, down } = tuner.get();
    const nowMs = tuner.serverNow();
    const isNewTouch =
      touchedAtMs !== answered.touchedAtMs &&
      nowMs - touchedAtMs < TOUCH_COUNTS_FOR_MS;
    const isCorrection =
      up !== answered.up && nowMs - answered.atMs < CORRECTABLE_FOR_MS;
    if ((isNewTouch || isCorrection) && canSpareServer(player)) {
      const atMs = isNewTouch ? nowMs : answered.atMs;
      answered = { touchedAtMs, atMs, up };
      // With two channels in all, up and down are the same one.
      NEIGHBOURS.slice(0, up?.id === down?.id ? 1 : 2).forEach(prepareOne);
    }
  }

  // A flip changes the tuner first, when the player still seems to be playing.
  tuner.subscribe(() => Promise.resolve().then(review));
  player.playhead.subscribe(review);
  player.state.watch(({ phase }) => phase, review);
}
