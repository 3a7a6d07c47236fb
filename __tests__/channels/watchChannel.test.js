import { addChannel, slotsPlaying } from '../../dev/fake/channels';
import { askedOf, tuneInTo } from '../../test/app/tuneIn';
import { createWatchingPhone, settle } from '../../test/app/watch';

const EPISODE_SEC = 1500;
let phone;
let episodes;

function airing(name, titles, startedSecAgo) {
  const startMs = Date.now() - startedSecAgo * 1000;
  const slots = slotsPlaying(titles.map(phone.itemNamed), startMs);
  return addChannel(phone.server.state, { name }, slots);
}

const asked = route => askedOf(phone.server, route);
const prepared = () => asked('POST /playback/:id/prepare');

function tuneIn(startedSecAgo, change) {
  episodes = airing(
    'Episodes',
    ['Arrival', 'Low Tide', 'The Keeper'],
    startedSecAgo,
  );
  change?.();
  return tuneInTo(phone, episodes);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

test("a channel is joined by the server's clock, not the phone's", async () => {
  phone.server.state.clockOffsetMs = 600_000;
  await tuneIn(120);
  expect(asked()).toEqual(['Arrival at 720']);
});

test.each([
  [5, 'Arrival at 1495'],
  [4.9, 'Low Tide at 0'],
])('with %d s left, joining plays %s', async (leftSec, expected) => {
  await tuneIn(EPISODE_SEC - leftSec);
  expect(asked()).toEqual([expected]);
});

test('the next programme is made ready, and starts on time', async () => {
  const { playing, playFor } = await tuneIn(EPISODE_SEC - 30);
  await playFor(29);
  expect(prepared()).toEqual(['Low Tide at 0']);
  expect(playing()).toBe('Arrival at 1499');
  await playFor(1);
  expect(playing()).toBe('Low Tide at 0');
});

test('a programme that was slow to load still plays to its end', async () => {
  const { player, playFor } = await tuneIn(EPISODE_SEC - 30);
  await settle(4000);
  await playFor(29);
  expect(player.playhead.get().positionSec).toBeCloseTo(EPISODE_SEC - 1);
});

test('an edit made during a programme decides what follows it', async () => {
  const { playing, playFor } = await tuneIn(EPISODE_SEC - 30);
  episodes.slots[1] = {
    ...episodes.slots[1],
    item: phone.itemNamed('Winter Post'),
  };
  await playFor(30);
  expect(playing()).toBe('Winter Post at 0');
});

test('a stand-in that is shorter than its slot repeats', async () => {
  const { player, playFor } = await tuneIn(390, () => {
    episodes.slots[0].item = phone.itemNamed('Noon');
  });
  await playFor(10);
  player.events.onEnd();
  await settle();
  expect(asked()).toEqual(['Noon at 190', 'Noon at 0']);
});

test('a run of touches asks for the neighbours once', async () => {
  const { tuner, playFor } = await tuneIn(60);
  await playFor(20);
  [1, 2, 3].forEach(tuner.refreshNeighbours);
  await settle();
  expect(phone.server.requestsTo('GET /channels/:id/airing')).toHaveLength(2);
});

test('channel up joins the next channel live', async () => {
  airing('Dramas', ['Harbour Lights'], 100);
  const { tuner } = await tuneIn(60);
  await Promise.all([tuner.tune(tuner.get().up), settle()]);
  expect(asked().pop()).toBe('Harbour Lights at 100');
});

test('just after a touch, a flip does not wait to hear what is on', async () => {
  airing('Dramas', ['Harbour Lights'], 100);
  const { tuner } = await tuneIn(60);
  phone.server.fail('slow', { only: 'GET /channels/:id/airing' });
  await Promise.all([tuner.tune(tuner.get().up), settle()]);
  expect(asked().pop()).toBe('Harbour Lights at 100');
});

test("a song's cover shows, also when the channel was joined from the guide", async () => {
  phone.itemNamed('Noon').artworkUrl = 'cover.jpg';
  const { id } = airing('Songs', ['Noon'], 10);
  const { player, tuner } = await tuneIn(60);
  await Promise.all([tuner.tune({ id }), settle()]);
  expect(player.state.get().stillUrl).toBe('cover.jpg');
});

test('after Start over, the programme is not cut off when its slot ends', async () => {
  const { tuner, playFor } = await tuneIn(EPISODE_SEC - 10);
  tuner.startOver();
  await playFor(20);
  expect(asked()).toEqual(['Arrival at 1490', 'Arrival at 0']);
  expect(tuner.get().isLive).toBe(false);
});

test('Back to live catches up after a long pause', async () => {
  const { player, tuner, playFor } = await tuneIn(EPISODE_SEC - 31);
  await playFor(1);
  player.pause();
  await settle(90_000);
  await Promise.all([tuner.goLive(), settle()]);
  expect(asked()).toEqual(['Arrival at 1469', 'Low Tide at 60']);
});

test('a channel carries on after a programme that cannot play', async () => {
  phone.server.fail(422, { only: 'POST /playback/:id' });
  await tuneIn(EPISODE_SEC - 30);
  phone.server.recover();
  await settle(30_000);
  expect(asked()).toEqual(['Arrival at 1470', 'Low Tide at 0']);
});

test('passing through a channel saves no progress', async () => {
  const { playFor, leave } = await tuneIn(600);
  await playFor(40);
  leave();
  await settle(20_000);
  expect(phone.server.requestsTo('PUT /progress')).toEqual([]);
});
