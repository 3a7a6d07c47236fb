import { isLimited } from '../../contract/profileLimits';
import { createTurns } from '../utils/createTurns';

// The next reconnect, or the timer in keepInTouch.js, tries again.
const leaveForLater = () => {};

/**
 * Gives a function that learns of changed PINs, lockouts, limits and ratings,
 * and takes from every profile on the phone what it may not have.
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

  // A check that is under way may be too early, so one more waits behind it.
  return function checkLimits() {
    if (!isWaiting) {
      isWaiting = true;
      inTurn(check).catch(leaveForLater);
    }
  };
}
