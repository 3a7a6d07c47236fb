import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { writeCursor } from '../../../src/items/cursors';
import { WORK_ID } from '../../imports/support/smallCatalogue';
import { ACCOUNT_ID } from '../../imports/support/smallPreview';
import { sample } from './seed';
import { OWNER_PIN } from '../../support/testServer';

const NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e-320, 1e308];
const DAYS = ['0000-01-01', '0001-01-01', '2026-02-30', '9999-12-31'];
const TIMES = [
  ...DAYS.map(day => `${day}T23:59:59Z`),
  '2026-01-01T00:00:00+23:59',
  `2026-01-01T00:00:00.${'1'.repeat(200)}Z`,
];
const TEXTS = [
  ...['', ' ', 'a\0b', '\ud83c', '__proto__', 'constructor'],
  ...['%_\\\'":*&|!(<{,', 'ﷺ'.repeat(50), 'a'.repeat(3000)],
  ...sample(fc.string({ unit: 'binary', minLength: 3 }), 2),
];
const WRONG_TYPES = [null, [{}]];

/** Cursors in the shape of each list's own, which hold what no list would give. */
const cursorsAround = id =>
  [
    ...NUMBERS,
    ['\0', '\ud83c'],
    ...[...TIMES, ...DAYS.map(day => `${day}T00:00:00`)].flatMap(time => [
      [time, id],
      { after: [time, id], total: 1 },
    ]),
    { sort: 'title', after: ['\0', id], total: 1 },
  ].map(writeCursor);

/** Keeps whatever the server would open on the test's own site, or in its folder. */
function confined(name, value, { siteUrl, folder }) {
  if (/url$|endpoint|opml/i.test(name)) {
    return `${siteUrl}/${value}`;
  }
  return name === 'path' ? `${folder}/x${value}` : value;
}

// A source is in exactly one of these, which its schema has no way to say.
const PLACES = ['path', 'webdav', 's3'];

const neededKeysOf = ({ properties = {}, required = [] }) => [
  ...required,
  ...PLACES.filter(key => key in properties).slice(0, 1),
  // A route that takes only a PIN may refuse a call without it.
  ...(Object.keys(properties).join() === 'pin' ? ['pin'] : []),
];

// The name is one that the library knows.
const SOUND_TEXTS = { pin: OWNER_PIN, name: 'Busy Actor', workId: WORK_ID };

function soundValue(name, schema, stuff) {
  const byType = {
    object: () =>
      mapValues(pick(schema.properties, neededKeysOf(schema)), (field, key) =>
        soundValue(key, field, stuff),
      ),
    array: () => [soundValue(name, schema.items, stuff)],
    boolean: () => true,
    string: () =>
      schema.format === 'uuid'
        ? stuff.id
        : confined(name, SOUND_TEXTS[name] ?? 'feed', stuff),
  };
  return (
    schema.enum?.[0] ?? byType[schema.type]?.() ?? confined(name, 1, stuff)
  );
}

function oddLeaves(name, { type, format, enum: choices }, { id }) {
  if (type === 'integer' || type === 'number') {
    return NUMBERS;
  }
  if (name === 'cursor') {
    return [id, ...cursorsAround(id), ...TEXTS];
  }
  const byFormat = { uuid: [id], date: DAYS, 'date-time': TIMES };
  const months = DAYS.map(day => day.slice(0, 7));
  const texts = name === 'from' ? [...DAYS, ...months] : TEXTS;
  return choices ?? byFormat[format] ?? (type === 'boolean' ? [true] : texts);
}

/** The keys of a record are the ids of an import's accounts. */
function damagedRecords(name, { additionalProperties: field }, stuff) {
  const values = [...damagedValues(name, field, stuff), ...WRONG_TYPES];
  return [
    ...TEXTS.map(key => ({ [key]: soundValue(name, field, stuff) })),
    ...values.map(value => ({ [ACCOUNT_ID]: value })),
  ];
}

/** Values that are sound in all but one place, so that they get past the first check. */
function damagedValues(name, schema, stuff) {
  if (schema.properties) {
    const sound = soundValue(name, schema, stuff);
    return Object.entries(schema.properties).flatMap(([key, field]) =>
      [
        ...damagedValues(key, field, stuff),
        ...WRONG_TYPES.map(value => confined(key, value, stuff)),
      ].map(value => ({
        ...(PLACES.includes(key) ? omit(sound, PLACES) : sound),
        [key]: value,
      })),
    );
  }
  if (schema.additionalProperties) {
    return damagedRecords(name, schema, stuff);
  }
  return schema.items
    ? [[], ...damagedValues(name, schema.items, stuff).map(one => [one, one])]
    : oddLeaves(name, schema, stuff).map(one => confined(name, one, stuff));
}

const querySchemaOf = ({ query }) => ({
  type: 'object',
  properties: Object.fromEntries(query.map(one => [one.name, one.schema])),
  required: query.filter(one => one.required).map(one => one.name),
});

const stepsOf = route =>
  [...route.path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);

/**
 * A call that is well formed but for `damage`. `stuff` is `{ id, steps, siteUrl,
 * folder }`. Its `id`, which may be a ticket, fills the path's first blank, and
 * its `steps` fill others by name.
 */
export function callWith(route, stuff, damage = {}) {
  const {
    steps = {},
    query = soundValue('', querySchemaOf(route), stuff),
    body = route.body && JSON.stringify(soundValue('', route.body, stuff)),
  } = damage;
  const filled = { [stepsOf(route)[0]]: stuff.id, ...stuff.steps, ...steps };
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => filled[name] ?? 0);
  const address = `${path}?${new URLSearchParams(query)}`;
  return { route, id: stuff.id, address, body };
}

const ODD_STEPS = [
  '%',
  '%00',
  '%ff',
  '__proto__',
  'a'.repeat(3000),
  ...NUMBERS,
];
const BROKEN_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '['.repeat(1e5) + ']'.repeat(1e5),
];

function damagedBodies({ method, body }, stuff) {
  const shapes = body ? body.oneOf ?? body.anyOf ?? [body] : [];
  return [
    ...(method === 'GET' ? [] : BROKEN_BODIES),
    ...shapes
      .flatMap(shape => damagedValues('', shape, stuff))
      .map(value => JSON.stringify(value)),
  ];
}

/** Calls to a route that each have one damaged step, query value or body field. */
export const damagedCalls = (route, stuff) =>
  [
    ...stepsOf(route).flatMap(name =>
      ODD_STEPS.map(step => ({ steps: { [name]: step } })),
    ),
    ...damagedValues('', querySchemaOf(route), stuff).map(query => ({ query })),
    ...damagedBodies(route, stuff).map(body => ({ body })),
  ].map(damage => callWith(route, stuff, damage));
