import assert from 'node:assert/strict';
import { test } from 'node:test';
import difference from 'lodash/difference';
import { LIST_RULES } from '../../../contract/channelRules';
import { OPTION_NAMES } from '../../../contract/channels';
import { channelServer } from './channelServer';

const home = channelServer();

// OpenAPI 3.0 has only a part of JSON Schema. It has no `const`, and no type `null`.
const TYPES = ['array', 'boolean', 'integer', 'number', 'object', 'string'];
const KEYWORDS = `
  type nullable default description enum format pattern minLength maxLength
  minimum maximum items minItems maxItems properties required additionalProperties
  allOf anyOf oneOf`
  .trim()
  .split(/\s+/);

const withInnerSchemas = schema => [
  schema,
  ...[
    ...Object.values(schema.properties ?? {}),
    ...[schema.items, schema.allOf, schema.anyOf, schema.oneOf].flat(),
  ]
    .filter(Boolean)
    .flatMap(withInnerSchemas),
];

async function bodySchemas() {
  const { paths } = await home.read('/openapi.json');
  return [
    paths['/channels'].post,
    paths['/channels/preview'].post,
    paths['/channels/{id}'].put,
    paths['/channels/{id}'].patch,
  ].map(({ requestBody }) => requestBody.content['application/json'].schema);
}

test("the API's description has every option and rule of a channel", async () => {
  for (const { properties } of await bodySchemas()) {
    const blockRules = properties.blocks.items.properties.rules.properties;
    assert.deepEqual(difference(OPTION_NAMES, Object.keys(properties)), []);
    assert.deepEqual(difference(LIST_RULES, Object.keys(blockRules)), []);
  }
});

test('a channel is described with only what OpenAPI 3.0 allows', async () => {
  const schemas = (await bodySchemas()).flatMap(withInnerSchemas);
  const types = schemas.flatMap(schema => schema.type ?? []);
  assert.deepEqual(difference(schemas.flatMap(Object.keys), KEYWORDS), []);
  assert.deepEqual(difference(types, TYPES), []);
});
