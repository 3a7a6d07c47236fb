import { HOME_URL, RELAY_URL } from '../../../test/app/createTestServices';
import { createWatchingPhone, settle } from '../../../test/app/watch';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

test('after the network drops, the film carries on from the same position', async () => {
  const { player, now, playTo } = await phone.watch('Harbour Lights', {
    startSec: 600,
  });
  await playTo(615);
  phone.server.fail('unreachable');
  player.events.onError({ kind: 'network' });
  await settle(60_000);
  expect(now().phase).toBe('reconnecting');

  phone.server.recover();
  await settle(20_000);
  expect(now()).toMatchObject({ phase: 'loading', media: { startSec: 615 } });
});

test('leaving home moves the film to the relay at the same position', async () => {
  phone.services.session.updateServer({ remoteUrl: RELAY_URL });
  phone.hosts.set(RELAY_URL, phone.server);
  const { now, playTo } = await phone.watch('Harbour Lights');
  await playTo(42);
  phone.hosts.delete(HOME_URL);
  phone.services.transport.recheck();
  await settle();
  expect(now().media).toMatchObject({
    url: expect.stringContaining(RELAY_URL),
    startSec: 42,
  });
  expect(now().stream.quality).toBe('720p');
});

test("a missing file gives the server's message, and can be tried again", async () => {
  phone.server.fail(404, {
    only: 'POST /playback/:id',
    message: 'The file is missing.',
  });
  const { player, now } = await phone.watch('Harbour Lights', {
    startSec: 600,
  });
  expect(now()).toMatchObject({
    phase: 'failed',
    problem: 'The file is missing.',
  });

  phone.server.recover();
  await player.retry();
  expect(now()).toMatchObject({ phase: 'loading', media: { startSec: 600 } });
});

test('a file that the phone fails on is converted', async () => {
  const { player, now } = await phone.watch('Harbour Lights');
  await player.events.onError({ kind: 'format' });
  expect(now()).toMatchObject({
    phase: 'loading',
    stream: { method: 'transcode' },
  });
});

test('a file that fails when converted too is called damaged', async () => {
  const { player, now } = await phone.watch('Harbour Lights');
  await player.events.onError({ kind: 'format' });
  await player.events.onError({ kind: 'format' });
  expect(now()).toMatchObject({
    phase: 'failed',
    problem: 'Its file may be damaged.',
  });
});

test('a stall that the server can explain ends in its explanation', async () => {
  const { player, now } = await phone.watch('Harbour Lights');
  phone.server.route('GET /playback/sessions/:id', () => ({
    problem: 'The drive is offline.',
  }));
  player.events.onBuffering(true);
  await settle(5000);
  expect(now()).toMatchObject({
    phase: 'failed',
    problem: 'The drive is offline.',
  });
});

test('a picture that never comes back ends in a message', async () => {
  const { player, now } = await phone.watch('Harbour Lights');
  player.events.onBuffering(true);
  await settle(120_000);
  expect(now()).toMatchObject({
    phase: 'failed',
    problem: expect.stringContaining('keeps stopping'),
  });
});
