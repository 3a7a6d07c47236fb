import { joinPoint } from '../lib/channelSlots';

const RECHECK_EVERY_MS = 3000;

/**
 * Gets a channel going again after a failure. If the server was out of reach,
 * that is as soon as it answers. If the item is broken, it is once the server
 * has put another in its place, or the next one is on.
 */
export function followFailure({ player, tuner }) {
  let recheckAtMs = 0;

  async function recheck() {
    recheckAtMs = tuner.serverNow() + RECHECK_EVERY_MS;
    const { channel, slot } = tuner.get();
    const listed = await tuner.askNow().catch(() => null);
    const { phase, isOutOfReach } = player.state.get();
    const tuned = tuner.get();
    if (phase !== 'failed' || tuned.channel.id !== channel.id) {
      return;
    }
    const onNow = listed && joinPoint(listed.slots, tuner.serverNow());
    if (listed && isOutOfReach) {
      tuner.retry();
    } else if (tuned.isGone || (onNow && onNow.slot.itemId !== slot?.itemId)) {
      tuner.goLive();
    }
  }

  return {
    recheck,
    recheckIfDue: () => tuner.serverNow() >= recheckAtMs && recheck(),
  };
}
