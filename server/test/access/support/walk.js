import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text as textOf } from 'node:stream/consumers';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';

const CALLS_AT_ONCE = 6;
// Far enough into a film for Continue watching.
const ANY_NUMBER = 40;

const isIdName = name => /^id$|Ids?$/.test(name);

/** A value that the schema accepts, made of the given `id` and `word`. */
function exampleOf(schema, stuff) {
  if (schema.enum) {
    return schema.enum[0];
  }
  switch (schema.type) {
    case 'object': {
      const isWanted = (_, name) =>
        schema.required?.includes(name) || name === 'itemIds';
      return mapValues(pickBy(schema.properties, isWanted), field =>
        exampleOf(field, stuff),
      );
    }
    case 'array':
      return [exampleOf(schema.items, stuff)];
    case 'integer':
    case 'number':
      return ANY_NUMBER;
    case 'boolean':
      return true;
    default:
      return schema.format === 'uuid' ? stuff.id : stuff.word;
  }
}

/** One well-formed call to a route: `{ route, address, body }`. */
export function callTo(
  route,
  { id = randomUUID(), word = 'Anything', ticket, filters } = {},
) {
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) =>
    isIdName(name) ? id : { ticket }[name] ?? '0',
  );
  const required = route.query.filter(parameter => parameter.required);
  const query = new URLSearchParams({
    ...Object.fromEntries(
      required.map(({ name, schema }) => [
        name,
        exampleOf(schema, { id, word }),
      ]),
    ),
    ...filters,
  });
  const body =
    route.body?.type === 'object'
      ? JSON.stringify(exampleOf(route.body, { id, word }))
      : undefined;
  return { route, id, address: `${path}?${query}`, body };
}

/** Each choice that a list offers, with each of its filters set to each id or word. */
function filtersOf({ query }, { ids, words }) {
  const settings = (parameters, valuesOf) => [
    {},
    ...parameters.flatMap(parameter =>
      valuesOf(parameter).map(value => ({ [parameter.name]: value })),
    ),
  ];
  const choices = settings(query, ({ schema }) => schema.enum ?? []);
  const texts = settings(
    query.filter(
      ({ name, schema }) =>
        schema.type === 'string' && !schema.enum && name !== 'cursor',
    ),
    ({ name }) => (isIdName(name) ? ids : [...words, 'true']),
  );
  return choices.flatMap(choice => texts.map(text => ({ ...choice, ...text })));
}

/** Calls that ask a route about each of `{ ids, words }`, in every way that its schemas offer. */
export function callsAbout(route, things) {
  const [word] = things.words;
  const isList = !route.path.includes('{');
  const calls = [
    ...things.ids.map(id => callTo(route, { id, word })),
    ...(isList ? filtersOf(route, things) : []).map(filters =>
      callTo(route, { word, filters }),
    ),
  ];
  return uniqBy(calls, ({ address, body }) => address + body);
}

/** Makes the calls with a phone's headers, and gives each back with its `status` and `text`. */
export function send(server, { headers }, calls) {
  return pLimit(CALLS_AT_ONCE).map(calls, async call => {
    // A walk makes thousands of calls, and `fetch` would take as long as the server.
    const request = http.request(server.url + call.address, {
      method: call.route.method,
      headers: {
        ...headers,
        'Content-Type': 'application/json',
        'Content-Length': Buffer.byteLength(call.body ?? ''),
      },
    });
    const [response] = await once(request.end(call.body), 'response');
    const text = await textOf(response);
    return { ...call, status: response.statusCode, text };
  });
}
