import { createTuner } from './createTuner';
import { followSchedule } from './followSchedule';
import { prepareAhead } from './prepareAhead';

const REVIEW_EVERY_MS = 1000;

/** Joins a channel, and returns a viewing (see createVideo.js). It saves no progress. */
export function watchChannel(
  { client, session, newVideoPlayer, serverSourceOf, preparePlayback },
  channel,
) {
  const player = newVideoPlayer();
  const tuner = createTuner({ client, session, serverSourceOf, player });
  const prepare = prepareAhead({ preparePlayback, player, tuner });
  const follow = followSchedule({ player, tuner });

  function review() {
    if (player.state.get().phase === 'stopped') {
      clearInterval(timer);
      return;
    }
    const { positionSec } = player.playhead.get();
    const shownMs = tuner.get().originMs + positionSec * 1000;
    prepare(shownMs);
    follow(shownMs);
  }

  // Android stops timers in the background, where the playhead still moves.
  const timer = setInterval(review, REVIEW_EVERY_MS);
  player.playhead.subscribe(
    () => player.state.get().phase === 'playing' && review(),
  );
  player.state.watch(
    ({ phase }) => phase,
    phase => ['ended', 'stopped'].includes(phase) && review(),
  );
  tuner.tune(channel);

  return {
    player,
    tuner,
    route: () => ({
      name: 'WatchChannel',
      params: { channel: tuner.get().channel },
    }),
  };
}
