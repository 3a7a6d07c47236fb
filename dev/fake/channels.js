import { createHash, randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {
  channelChanges,
  channelFields,
  channelPlan,
  choicesQuery,
  describeTakenNumber,
  fieldsAfter,
} from '../../contract/channels';
import { choicesOf, namesOf } from './channelChoices';
import { previewOf, problemWith, programmesOf } from './channelPlans';
import {
  cellsOf,
  onAirOf,
  slotsBetween,
  slotsPlaying,
  TABLE_MS,
} from './channelSlots';
import { pageOf } from './present';
import { parseOrRefuse, refuse } from './refuse';

export { pauseOf, slotOf, slotsPlaying } from './channelSlots';

/** What the server keeps of a channel's fields. */
const asStored = ({ seed, ...fields }) => ({
  ...fields,
  blocks: fields.blocks.map(block => ({ id: randomUUID(), ...block })),
});

/** Puts a channel with a table of `slots` on a fake server. See channelSlots.js. */
export function addChannel(state, given, slots) {
  const fields = asStored(parseOrRefuse(channelFields, given));
  const highest = Math.max(0, ...state.channels.map(({ number }) => number));
  const number = fields.number ?? highest + 1;
  const channel = { id: randomUUID(), ...fields, number, slots };
  state.channels.push(channel);
  return channel;
}

const identityOf = channel =>
  pick(channel, 'id', 'number', 'name', 'logo', 'logoUrl');
const present = channel => omit(channel, 'slots');

export function channelRoutes({ route, state }) {
  state.channels = [];

  const inOrder = () =>
    [...state.channels].sort((one, other) => one.number - other.number);
  const onDial = () => inOrder().filter(channel => !channel.isParked);

  const revision = () =>
    createHash('sha256')
      .update(JSON.stringify(state.channels.map(present)))
      .digest('hex');

  const find = (id, channels = state.channels) =>
    channels.find(channel => channel.id === id) ??
    refuse(404, 'That channel is not on this server.');

  function problemOf(fields) {
    const other = state.channels.find(
      ({ id, number }) => number === fields.number && id !== fields.id,
    );
    return other ? describeTakenNumber(other) : problemWith(state, fields);
  }

  function programmesToSave(fields) {
    const problem = problemOf(fields);
    return problem ? refuse(422, problem) : programmesOf(state, fields);
  }

  route('GET /channels/:id', ({ params }) => ({
    ...present(find(params.id)),
    names: namesOf(state, find(params.id)),
  }));

  route('GET /channels', ({ profile, query, now }) => {
    const channels = (profile.isOwner ? inOrder() : onDial()).map(channel => ({
      ...identityOf(channel),
      ...pick(channel, 'order', 'rules'),
      isParked: channel.isParked || undefined,
      ...onAirOf(state, profile, channel, now),
    }));
    return { ...pageOf(channels, query), revision: revision() };
  });

  route('GET /channels/guide', ({ query, now }) => {
    const { from = now, to = now + TABLE_MS } = query;
    const rows = onDial().map(channel => ({
      ...identityOf(channel),
      slots: cellsOf(slotsBetween(channel, from, to)),
    }));
    return { ...pageOf(rows, query), revision: revision() };
  });

  route('GET /channels/revision', () => ({ revision: revision() }));

  route('GET /channels/:id/guide', ({ params, query, now }) => {
    const { from = now, to = now + TABLE_MS } = query;
    const slots = slotsBetween(find(params.id), from, to);
    return { now: new Date(now).toISOString(), slots, nextFrom: null };
  });

  route('GET /channels/:id/airing', ({ profile, params, query, now }) => {
    const channels = onDial();
    const at = channels.indexOf(find(params.id, channels));
    const steps = channels.length > 1 ? [0, 1, -1] : [0];
    const [channel, up = null, down = null] = steps
      .map(step => channels.at((at + step) % channels.length))
      .map(one => ({
        ...identityOf(one),
        ...onAirOf(state, profile, one, query.from ?? now),
      }));
    return { now: new Date(now).toISOString(), channel, up, down };
  });

  route('GET /channels/suggestions', 'owner', () => {
    const rules = { kinds: ['movie'] };
    const itemCount = state.items.filter(({ kind }) => kind === 'movie').length;
    return [{ name: 'Movie night', rules, order: 'shuffle', itemCount }];
  });

  route('GET /channels/choices', 'owner', ({ profile, query }) =>
    choicesOf(state, profile, parseOrRefuse(choicesQuery, query)),
  );

  route('POST /channels/preview', 'owner', ({ body, now }) => {
    const { channelId, ...given } = parseOrRefuse(channelPlan, body);
    const fields = channelId ? fieldsAfter(find(channelId), given) : given;
    return previewOf(state, fields, { problem: problemOf(fields), now });
  });

  route('POST /channels', 'owner', ({ body, now }) => {
    const items = programmesToSave(parseOrRefuse(channelFields, body));
    return present(addChannel(state, body, slotsPlaying(items, now)));
  });

  const changeWith =
    schema =>
    ({ params, body, now }) => {
      const channel = find(params.id);
      const fields = fieldsAfter(channel, parseOrRefuse(schema, body));
      const items = programmesToSave(fields);
      const slots = isEqual(items, programmesOf(state, channel))
        ? channel.slots
        : slotsPlaying(items, now);
      return present(Object.assign(channel, asStored(fields), { slots }));
    };
  route('PUT /channels/:id', 'owner', changeWith(channelFields));
  route('PATCH /channels/:id', 'owner', changeWith(channelChanges));

  route('DELETE /channels/:id', 'owner', ({ params }) => {
    state.channels.splice(state.channels.indexOf(find(params.id)), 1);
  });
}
