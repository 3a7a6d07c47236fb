import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { CHANNEL_KINDS } from '../../contract/channelRules';
import {
  channelChanges,
  channelFields,
  fieldsAfter,
  NO_MATCHES,
} from '../../contract/channels';
import { pageOf, presentItem } from './present';
import { parseOrRefuse, refuse } from './refuse';

const TABLE_MS = 26 * 60 * 60_000;
const SLOTS_ON_AIR = 3;

/** A table of slots that plays `items` in turn from `fromMs`, for a good day. */
export function slotsPlaying(items, fromMs) {
  const slots = [];
  for (let atMs = fromMs; items.length > 0 && atMs < fromMs + TABLE_MS; ) {
    const item = items[slots.length % items.length];
    const { id: itemId, title, seriesTitle, season, episode } = item;
    const start = new Date(atMs).toISOString();
    atMs += item.durationSec * 1000;
    const end = new Date(atMs).toISOString();
    slots.push({
      itemId,
      title,
      seriesTitle,
      season,
      episode,
      start,
      end,
      item,
    });
  }
  return slots;
}

/** Puts a channel with a table of `slots` on a fake server. */
export function addChannel(state, fields, slots) {
  const number = state.channels.length + 1;
  const channel = {
    id: randomUUID(),
    number,
    ...parseOrRefuse(channelFields, fields),
    slots,
  };
  state.channels.push(channel);
  return channel;
}

const identityOf = channel => pick(channel, 'id', 'number', 'name');

const slotsFrom = ({ slots }, from) =>
  slots.filter(({ end }) => new Date(end) > new Date(from));

const asListed = ({ item, ...slot }) => ({ ...slot, kind: item?.kind });

/** Of the rules, only kinds and genres count here, and nothing is shuffled or grouped. */
export function channelRoutes({ route, state }) {
  state.channels = [];

  const find = id =>
    state.channels.find(channel => channel.id === id) ??
    refuse(404, 'That channel is not on this server.');

  const matches = ({ kinds = [], genres = [] } = {}) =>
    state.items.filter(
      item =>
        (kinds.length > 0 ? kinds : CHANNEL_KINDS).includes(item.kind) &&
        (genres.length === 0 || genres.some(one => item.genres.includes(one))),
    );

  const scheduleFor = ({ rules }, now) =>
    matches(rules).length > 0
      ? slotsPlaying(matches(rules), now)
      : refuse(422, NO_MATCHES);

  const onAir = (profile, channel, from) =>
    slotsFrom(channel, from)
      .slice(0, SLOTS_ON_AIR)
      .map(slot => ({
        ...asListed(slot),
        item: presentItem(state, profile, slot.item),
      }));

  route('GET /channels/:id', ({ params }) => ({
    ...omit(find(params.id), 'slots'),
    names: {},
  }));

  route('GET /channels', ({ profile, query, now }) => {
    const channels = state.channels.map(channel => ({
      ...channel,
      slots: onAir(profile, channel, now),
    }));
    return pageOf(channels, query);
  });

  route('GET /channels/guide', ({ query, now }) => {
    const { from = now, to = now + TABLE_MS } = query;
    const rows = state.channels.map(channel => ({
      ...identityOf(channel),
      slots: slotsFrom(channel, from)
        .filter(({ start }) => new Date(start) < new Date(to))
        .map(asListed),
    }));
    return pageOf(rows, query);
  });

  route('GET /channels/:id/airing', ({ profile, params, query, now }) => {
    const { channels } = state;
    const at = channels.indexOf(find(params.id));
    const steps = channels.length > 1 ? [0, 1, -1] : [0];
    const [channel, up = null, down = null] = steps
      .map(step => channels.at((at + step) % channels.length))
      .map(one => ({
        ...identityOf(one),
        slots: onAir(profile, one, query.from ?? now),
      }));
    return { now: new Date(now).toISOString(), channel, up, down };
  });

  route('GET /channels/suggestions', 'owner', () => {
    const rules = { kinds: ['movie'] };
    const itemCount = matches(rules).length;
    return [{ name: 'Movie night', rules, order: 'shuffle', itemCount }];
  });

  route('GET /channels/choices', 'owner', () => {
    const genres = [...new Set(state.items.flatMap(item => item.genres))];
    return {
      choices: genres.map(value => ({ value, label: value })),
      hasMore: false,
    };
  });

  route('POST /channels/preview', 'owner', ({ body, now }) => {
    const items = matches(body.rules);
    return {
      itemCount: items.length,
      durationSec: items.reduce((sum, item) => sum + item.durationSec, 0),
      slots: slotsPlaying(items, now).slice(0, 5).map(asListed),
    };
  });

  route('POST /channels', 'owner', ({ body, now }) =>
    addChannel(state, body, scheduleFor(body, now)),
  );

  const changeWith =
    schema =>
    ({ params, body, now }) => {
      const channel = find(params.id);
      const fields = fieldsAfter(channel, parseOrRefuse(schema, body));
      const slots = isEqual(fields.rules, channel.rules)
        ? channel.slots
        : scheduleFor(fields, now);
      return Object.assign(channel, fields, { slots });
    };
  route('PUT /channels/:id', 'owner', changeWith(channelFields));
  route('PATCH /channels/:id', 'owner', changeWith(channelChanges));

  route('DELETE /channels/:id', 'owner', ({ params }) => {
    state.channels.splice(state.channels.indexOf(find(params.id)), 1);
  });
}
