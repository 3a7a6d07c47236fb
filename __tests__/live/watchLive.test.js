import { makeItem } from '../../dev/fake/seed';
import { watchLive } from '../../src/live/watchLive';
import { createWatchingPhone, settle } from '../../test/app/watch';

const MINUTE_MS = 60_000;
let phone;

const slotOf = (title, fromMinute, toMinute) => ({
  title,
  start: new Date(Date.now() + fromMinute * MINUTE_MS).toISOString(),
  end: new Date(Date.now() + toMinute * MINUTE_MS).toISOString(),
});

const channelOf = (title, slots) =>
  makeItem({ kind: 'iptv', title, isLive: true, slots });

const joinings = () => phone.server.requestsTo('POST /playback/:id');

async function tuneIn(prepare) {
  const channel = channelOf('One', [
    slotOf('News', -5, 1),
    slotOf('Film', 1, 90),
  ]);
  phone.server.state.items.push(channel, channelOf('Two'));
  prepare?.();
  const viewing = watchLive(phone.services, {
    ...channel,
    slots: [],
    lineup: { group: 'News' },
  });
  const leave = phone.services.video.show(viewing);
  await settle();
  viewing.player.events.onProgress({ positionSec: 24 });
  return { ...viewing, leave };
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

test('Now and Next move on with the clock while the stream plays on', async () => {
  const { tuner } = await tuneIn();
  expect(tuner.get()).toMatchObject({
    slot: { title: 'News' },
    coming: [{ title: 'Film' }],
  });
  await settle(2 * MINUTE_MS);
  expect(tuner.get().slot.title).toBe('Film');
  expect(joinings()).toHaveLength(1);
});

test('a channel plays when its guide does not load', async () => {
  const { player } = await tuneIn(() =>
    phone.server.fail(500, { only: 'GET /iptv/channels/:id/airing' }),
  );
  expect(player.state.get().phase).toBe('playing');
});

test('channel up leaves one stream and joins the next of the same group', async () => {
  const { player, tuner } = await tuneIn();
  const { sessionId } = player.state.get().stream;
  const { up } = tuner.get();
  tuner.tune(up);
  await settle();
  expect(
    phone.server.requestsTo(`DELETE /playback/sessions/${sessionId}`),
  ).toHaveLength(1);
  expect(joinings()[1].line).toBe(`POST /playback/${up.id}`);
  const [asked] = phone.server.requestsTo(`GET /iptv/channels/${up.id}/airing`);
  expect(asked.query).toEqual({ group: 'News' });
});

test('Play after a long pause, in which the stream was let go, joins it again', async () => {
  const { player } = await tuneIn();
  player.pause();
  await settle(2 * MINUTE_MS);
  await player.events.onError({ kind: 'network' });
  expect(joinings()).toHaveLength(1);
  player.play();
  await settle();
  expect(joinings()).toHaveLength(2);
});

test('watching live saves no progress', async () => {
  const { player, leave } = await tuneIn();
  for (let positionSec = 25; positionSec < 90; positionSec += 1) {
    player.events.onProgress({ positionSec });
    await settle(1000);
  }
  leave();
  await settle();
  expect(phone.server.requestsTo('PUT /progress')).toEqual([]);
});
