import { createLiveTuner } from './createLiveTuner';

const REVIEW_EVERY_MS = 1000;
// The server keeps only the last half minute of a live stream, and the player
// runs behind its newest part. After a longer pause, the player joins again.
const LONGEST_PAUSE_MS = 10_000;

function rejoinAfterPauses(player) {
  let pausedAtMs = 0;
  player.state.watch(
    now => now.isPaused,
    isPaused => {
      const isTunedIn = player.state.get().stream !== null;
      if (isPaused) {
        pausedAtMs = Date.now();
      } else if (isTunedIn && Date.now() - pausedAtMs > LONGEST_PAUSE_MS) {
        player.retry();
      }
    },
  );
}

/**
 * Joins an IPTV channel or a broadcast, and gives a viewing as `watchChannel`
 * does. It takes a list item, with the `lineup` that it was picked from, if any.
 */
export function watchLive(
  { client, session, newVideoPlayer, serverSourceOf },
  { lineup, ...item },
) {
  const player = newVideoPlayer();
  const tuner = createLiveTuner({
    client,
    session,
    serverSourceOf,
    player,
    lineup,
  });
  const timer = setInterval(tuner.review, REVIEW_EVERY_MS);
  player.state.watch(
    ({ phase }) => phase === 'stopped',
    () => clearInterval(timer),
  );
  rejoinAfterPauses(player);
  tuner.tune(item);

  return {
    player,
    tuner,
    route: () => ({
      name: 'WatchChannel',
      params: { channel: { ...tuner.get().channel, lineup } },
    }),
  };
}
