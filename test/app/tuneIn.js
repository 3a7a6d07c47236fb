import { addChannel, slotOf } from '../../dev/fake/channels';
import { makeItem } from '../../dev/fake/seed';
import { watchChannel } from '../../src/channels/watchChannel';
import { settle } from './watch';

export const BUMPER_SEC = 20;

/**
 * A table of slots from rows of `[title, startSec, flags]`, where `startSec`
 * counts from now. The title 'Ident' is a bumper.
 */
export function tableOf({ items }, rows) {
  const named = title => items.find(item => item.title === title);
  if (!named('Ident')) {
    items.push(
      makeItem({ kind: 'homevideo', title: 'Ident', durationSec: BUMPER_SEC }),
    );
  }
  return rows.map(([title, startSec, flags]) =>
    slotOf(named(title), Date.now() + startSec * 1000, {
      isFiller: title === 'Ident' || undefined,
      ...flags,
    }),
  );
}

export const addChannelOf = ({ state }, rows, name = 'Porch TV') =>
  addChannel(state, { name }, tableOf(state, rows));

/** "Title at seconds" for each request that reached a playback route. */
export const askedOf = (server, route = 'POST /playback/:id') =>
  server.requestsTo(route).map(({ line, body }) => {
    const item = server.state.items.find(({ id }) => line.includes(id));
    return `${item.title} at ${Math.round(body.startSec)}`;
  });

/** Watches a channel with no screen. Needs Jest's fake timers. */
export async function tuneInTo({ services, server }, channel) {
  const viewing = watchChannel(services, channel);
  const { player, tuner } = viewing;
  const leave = services.video.show(viewing);

  /** Lets time pass, in which whatever is loaded plays. */
  async function playFor(durationSec) {
    for (let second = 0; second < durationSec; second++) {
      player.events.onFirstFrame();
      await settle(1000);
      if (player.state.get().phase === 'playing') {
        player.events.onProgress({
          positionSec: player.playhead.get().positionSec + 1,
        });
      }
      await settle();
    }
  }

  /** "Title at seconds", or null while nothing is loaded. */
  function playing() {
    const { item, stream } = player.state.get();
    const { positionSec } = player.playhead.get();
    const listed = server.state.items.find(({ id }) => id === item?.id);
    return stream && `${listed.title} at ${Math.round(positionSec)}`;
  }

  await settle();
  return { player, tuner, playing, playFor, leave };
}
