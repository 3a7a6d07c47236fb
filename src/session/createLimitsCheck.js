import { isLimited } from '../../contract/profileLimits';
import { createTurns } from '../utils/createTurns';

// The next reconnect, or the timer in keepInTouch.js, tries again.
const leaveForLater = () => {};

/**
 * Returns a function that reloads the PINs, lockouts and limits, and then
 * removes from the phone whatever a profile may no longer see.
 */
export function createLimitsCheck({
  session,
  profiles,
  downloads,
  views,
  music,
  video,
}) {
  // Each has `itemIdsOf(owner)` and `withdraw(owner, itemIds)`. Playing stops before its file goes.
  const holders = [video, music, downloads, views];
  const inTurn = createTurns();
  let isWaiting = false;

  async function withdrawForbidden(owner) {
    const held = new Set(holders.flatMap(holder => holder.itemIdsOf(owner)));
    const forbidden = new Set(
      await profiles.forbiddenAmong(owner.profileId, [...held]),
    );
    if (forbidden.size > 0 && session.findProfile(owner.profileId)) {
      holders.forEach(holder => holder.withdraw(owner, forbidden));
    }
  }

  async function check() {
    isWaiting = false;
    await profiles.refresh();
    const limited = session
      .owners()
      .filter(({ profileId }) => isLimited(session.findProfile(profileId)));
    await Promise.all(limited.map(withdrawForbidden));
  }

  // A running check may have missed the latest change, so one more is queued
  // behind it.
  return function checkLimits() {
    if (!isWaiting) {
      isWaiting = true;
      inTurn(check).catch(leaveForLater);
    }
  };
}
