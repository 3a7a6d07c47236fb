import { createTuner } from './createTuner';
import { followFailure } from './followFailure';
import { followPause } from './followPause';
import { followSchedule } from './followSchedule';
import { prepareAhead } from './prepareAhead';

const REVIEW_EVERY_MS = 1000;
// An edit on another phone then shows within a minute, on a slow link too.
const REFRESH_EVERY_MS = 45_000;

/**
 * Joins a channel, live or at the time `atMs`, and returns a viewing (see
 * createVideo.js). It saves no progress.
 */
export function watchChannel(services, channel, atMs) {
  const { client, session, transport, serverSourceOf } = services;
  const { newVideoPlayer, preparePlayback } = services;
  const player = newVideoPlayer();
  const tuner = createTuner({ client, session, serverSourceOf, player });
  const prepare = prepareAhead({ preparePlayback, player, tuner });
  const follow = followSchedule({ player, tuner });
  const endPauseIfDue = followPause({ preparePlayback, player, tuner });
  const failure = followFailure({ player, tuner });
  const isIn = phase => player.state.get().phase === phase;

  function review() {
    if (isIn('failed')) {
      failure.recheckIfDue();
      return;
    }
    if (isIn('idle')) {
      endPauseIfDue();
    } else if (tuner.get().slot && player.state.get().item) {
      prepare(tuner.shownMs());
      follow(tuner.shownMs());
    }
    tuner.refreshIfOlderThan(REFRESH_EVERY_MS);
  }

  // Android stops timers in the background, where the playhead still moves and
  // the network still reports its return.
  const timer = setInterval(review, REVIEW_EVERY_MS);
  player.playhead.subscribe(() => isIn('playing') && review());
  const stopFollowingRoute = transport.subscribe(
    ({ link }) => link !== 'offline' && isIn('failed') && failure.recheck(),
  );
  player.state.watch(
    () => isIn('ended'),
    hasEnded => hasEnded && review(),
  );
  player.state.watch(
    () => isIn('stopped'),
    () => {
      clearInterval(timer);
      stopFollowingRoute();
    },
  );
  tuner.tune(channel, atMs);

  return {
    player: { ...player, retry: tuner.retry },
    tuner,
    recoversByItself: true,
    route: () => ({
      name: 'WatchChannel',
      params: { channel: tuner.get().channel },
    }),
  };
}
