import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { channelServer, film } from '../channels/channelServer';
import { untilSettled } from '../imports/support/importing';
import { ACCOUNT_ID, addSmallPreview } from '../imports/support/smallPreview';

const home = channelServer();
let key;
beforeEach(async () => {
  key = randomUUID();
  await home.db.run(sql`delete from playlists`);
});

const send = (method, path, body, phone = home.owner) =>
  phone[method](path, body).set('Idempotency-Key', key);

/** Gives the body of the answer, which has to be the same both times. */
async function sendTwice(...call) {
  const first = await send(...call);
  const second = await send(...call);
  assert.ok(first.ok);
  assert.deepEqual([second.status, second.body], [first.status, first.body]);
  return second.body;
}

const EVENING = { name: 'Evening' };
const addPlaylist = async () =>
  (await home.owner.post('/playlists', EVENING)).body;
const playlistCount = async phone =>
  (await home.read('/playlists', {}, phone)).total;

test('a playlist save that arrives twice is no conflict', async () => {
  const [oars] = await home.seed(film('Oars'));
  const { id, updatedAt } = await addPlaylist();
  const change = { itemIds: [oars.id], updatedAt };
  const { itemIds } = await sendTwice('put', `/playlists/${id}`, change);
  assert.deepEqual(itemIds, [oars.id]);
});

test('a new playlist that arrives twice at once is made once', async () => {
  await Promise.all([1, 2].map(() => send('post', '/playlists', EVENING)));
  assert.equal(await playlistCount(), 1);
});

test('a deletion that arrives twice is no failure', async () => {
  await sendTwice('delete', `/playlists/${(await addPlaylist()).id}`);
  assert.equal(await playlistCount(), 0);
});

test('a new channel that arrives twice is made once', async () => {
  await home.seed(film('Oars'));
  await sendTwice('post', '/channels', { name: 'Porch TV', rules: {} });
  assert.equal((await home.read('/channels')).total, 1);
});

test("a channel's new name that arrives twice leaves its schedule", async () => {
  await home.seed(...[...'ABCDEFGH'].map(title => film(title)));
  const channel = await home.addChannel({}, 'shuffle');
  const before = await home.guideOf(channel);
  const renamed = { name: 'Den TV', rules: {}, order: 'shuffle' };
  await sendTwice('put', `/channels/${channel.id}`, renamed);
  assert.deepEqual(await home.guideOf(channel), before);
});

test('a new profile that arrives twice is made once', async () => {
  await sendTwice('post', '/profiles', { name: 'Ada' });
  const profiles = await home.read('/profiles');
  assert.equal(profiles.filter(({ name }) => name === 'Ada').length, 1);
});

test("an import's run that arrives twice makes its new profile once", async () => {
  const { id } = await addSmallPreview(home.owner);
  const newProfiles = { [ACCOUNT_ID]: { name: 'Noor' } };
  await sendTwice('post', `/imports/${id}/run`, { newProfiles });
  await untilSettled(home.owner, { id });
  const profiles = await home.read('/profiles');
  assert.equal(profiles.filter(({ name }) => name === 'Noor').length, 1);
});

test('the same call under a new key is carried out again', async () => {
  await send('post', '/playlists', EVENING);
  key = randomUUID();
  await send('post', '/playlists', EVENING);
  assert.equal(await playlistCount(), 2);
});

test('a call that was refused is tried afresh', async () => {
  const fields = { name: 'Porch TV', rules: {} };
  await send('post', '/channels', fields).expect(422);
  await home.seed(film('Oars'));
  await send('post', '/channels', fields).expect(201);
});

test("a key never fetches another phone's answer", async () => {
  await send('post', '/playlists', EVENING);
  await send('post', '/playlists', EVENING, home.child);
  assert.equal(await playlistCount(home.child), 1);
});
