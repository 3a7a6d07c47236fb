import countBy from 'lodash/countBy';
import { findItem, pageOf, presentItem } from './present';

/**
 * IPTV channels and radio stations are rows of `state.items`. A test may give a
 * channel its `slots`, `[{ title, start, end }]`, and a station its `song`.
 */
export function liveRoutes({ route, state }) {
  const channels = () => state.items.filter(item => item.kind === 'iptv');

  const lineupFor = profile =>
    channels().map((channel, index) => ({
      ...presentItem(state, profile, channel),
      name: channel.title,
      number: String(index + 1),
      slots: channel.slots ?? [],
    }));

  const pageOfLineup = ({ profile, query, now }) => ({
    now: new Date(now).toISOString(),
    ...pageOf(lineupFor(profile), query),
  });

  route('GET /iptv/channels', pageOfLineup);
  route('GET /iptv/guide', pageOfLineup);

  route('GET /iptv/groups', () => {
    const counts = countBy(channels().flatMap(channel => channel.genres));
    return {
      groups: Object.entries(counts).map(([name, count]) => ({ name, count })),
      total: channels().length,
    };
  });

  route('GET /iptv/channels/:id/airing', ({ profile, params, now }) => {
    const lineup = lineupFor(profile);
    const place = channels().indexOf(findItem(state, params.id));
    const others = [...lineup.slice(place + 1), ...lineup.slice(0, place)];
    return {
      now: new Date(now).toISOString(),
      channel: lineup[place],
      up: others.at(0) ?? null,
      down: others.at(-1) ?? null,
    };
  });

  route('GET /iptv/channels/:id/guide', ({ params, now }) => ({
    now: new Date(now).toISOString(),
    slots: findItem(state, params.id).slots ?? [],
  }));

  route('GET /radio/:id/song', ({ params }) => ({
    title: findItem(state, params.id).song ?? null,
  }));
}
