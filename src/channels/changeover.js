import { JOIN_NEXT_UNDER_MS } from '../../contract/channels';
import { msLeftOf, msUntil, programmesOf } from '../lib/channelSlots';

// Each programme's loading puts a viewer a moment further behind the clock.
const LIVE_WITHIN_MS = 30_000;
const SHORTEST_BUMPER_MS = 1000;

export const isLiveAt = (shownMs, nowMs) => nowMs - shownMs < LIVE_WITHIN_MS;

/** A slot that is a moment away starts early, so that no card flashes before it. */
export const isWorthWaitingFor = (slot, nowMs) =>
  msUntil(slot, nowMs) > JOIN_NEXT_UNDER_MS;

/** The programme that follows what a tuner plays or waits for. It is never a bumper. */
export const comingProgrammeOf = ({ slot, coming, upNext }) =>
  programmesOf({ slots: coming, upNext }).find(
    one => !slot || msUntil(one, slot.start) > 0,
  );

/** A bumper makes way for a programme that is due, so that a viewer who lags catches up. */
export function isBumperInTheWay(tuned, nowMs) {
  const programme = tuned.slot.isFiller && comingProgrammeOf(tuned);
  return Boolean(programme) && msUntil(programme, nowMs) <= 0;
}

/** The slots still to play when one ends. Bumpers that the clock has passed are left out. */
export function slotsToCome(tuned, nowMs) {
  const left = tuned.coming.filter(
    slot => !slot.isFiller || msLeftOf(slot, nowMs) >= SHORTEST_BUMPER_MS,
  );
  const programme = comingProgrammeOf(tuned);
  // More bumpers than were listed may come before a programme that isn't due.
  const isDue = programme && !isWorthWaitingFor(programme, nowMs);
  return left.length === 0 && isDue ? [programme] : left;
}
