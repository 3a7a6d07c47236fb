import { MAX_UNATTENDED } from '../../../src/playback/video/upNext';
import { createWatchingPhone } from '../../../test/app/watch';

const CREDITS_SEC = 1400;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
  // Two episodes that follow each other, for a series with no end.
  const [first, second] = ['Arrival', 'Low Tide'].map(phone.itemNamed);
  first.creditsStartSec = CREDITS_SEC;
  phone.server.route('GET /items/:id', ({ params }) =>
    params.id === first.id
      ? { ...first, next: second }
      : { ...second, next: first },
  );
});

async function watchToCredits() {
  const viewing = await phone.watch('Arrival', { startSec: CREDITS_SEC - 60 });
  await viewing.playTo(CREDITS_SEC);
  return viewing;
}

async function letEpisodesEnd({ player, showPicture }, count) {
  for (let ended = 0; ended < count; ended++) {
    player.events.onEnd();
    await showPicture();
  }
}

test('the credits start a countdown, with the next episode made ready', async () => {
  const { upNext } = await watchToCredits();
  expect(upNext.get()).toEqual({ prompt: 'countdown', secondsLeft: 10 });
  const route = `POST /playback/${phone.itemNamed('Low Tide').id}/prepare`;
  expect(phone.server.requestsTo(route)).toHaveLength(1);
});

test('after the countdown the next episode plays', async () => {
  const { playTo, now } = await watchToCredits();
  await playTo(CREDITS_SEC + 10);
  expect(now()).toMatchObject({
    item: { title: 'Low Tide' },
    media: { startSec: 0 },
  });
});

test('an episode that gives way is saved where it was left', async () => {
  const { playTo } = await watchToCredits();
  await playTo(CREDITS_SEC + 10);
  expect(phone.server.state.progress).toMatchObject([
    { itemId: phone.itemNamed('Arrival').id, positionSec: CREDITS_SEC + 10 },
  ]);
});

test('going back from the credits ends the countdown', async () => {
  const { player, upNext } = await watchToCredits();
  player.skip(-10);
  expect(upNext.get().prompt).toBeNull();
});

test('a cancelled countdown lets the episode end, and only offers the next', async () => {
  const viewing = await watchToCredits();
  viewing.upNext.cancel();
  await viewing.playTo(1500);
  await letEpisodesEnd(viewing, 1);
  expect(viewing.now().item.title).toBe('Arrival');
  expect(viewing.upNext.get().prompt).toBe('offer');
});

test('after several episodes with no touch, it asks first', async () => {
  const viewing = await phone.watch('Arrival');
  await letEpisodesEnd(viewing, MAX_UNATTENDED + 1);
  expect(viewing.now().phase).toBe('ended');
  expect(viewing.upNext.get().prompt).toBe('stillWatching');
});

test('a touch shows that someone is still watching', async () => {
  const viewing = await phone.watch('Arrival');
  await letEpisodesEnd(viewing, MAX_UNATTENDED);
  viewing.upNext.noteTouch();
  await letEpisodesEnd(viewing, 1);
  expect(viewing.now().phase).toBe('playing');
});
