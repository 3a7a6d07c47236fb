import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPhone } from '../../server/test/support/phone';
import { startTestRelay } from '../../server/test/support/relay';
import { MAX_OPEN_CODES } from '../blindMatch';
import { TOPICS } from '../protocol';
import { connectHome } from './standInHome';

const CODE = 'K7M2QX';

const find = (relay, code) =>
  createPhone(relay.url).post('/find-home', { code });

test('a code leads to the home that gave it out', async t => {
  const relay = await startTestRelay(t);
  await connectHome(relay, { codes: ['AAAAAA'] });
  const { remoteId } = await connectHome(relay, { codes: ['BBBBBB', CODE] });
  await find(relay, ' k7m2qx ').expect(200, { remoteId });
});

test('what another home hears of one code is different every time', async t => {
  const relay = await startTestRelay(t);
  const { heard } = await connectHome(relay, { codes: ['AAAAAA'] });
  await find(relay, CODE);
  await find(relay, CODE);
  const questions = heard.filter(one => one[':authority'] === TOPICS.codes);
  assert.notEqual(questions[0].blinded, questions[1].blinded);
  assert.ok(!JSON.stringify(heard).includes(CODE));
});

test("a home that has hit on another's code does not get its phone", async t => {
  const relay = await startTestRelay(t);
  await connectHome(relay, { codes: [CODE] });
  await connectHome(relay, { codes: [CODE] });
  await find(relay, CODE).expect(403);
});

test('a home cannot offer more than a few codes', async t => {
  const relay = await startTestRelay(t);
  const codes = [...Array(MAX_OPEN_CODES).fill('AAAAAA'), CODE];
  await connectHome(relay, { codes });
  await find(relay, CODE).expect(403);
});

test('a search with no code, or a huge one, is refused', async t => {
  const relay = await startTestRelay(t);
  await find(relay, undefined).expect(400);
  await find(relay, 'A'.repeat(5000)).expect(400);
});
