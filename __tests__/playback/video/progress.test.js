import { AppState } from 'react-native';
import { createWatchingPhone, settle } from '../../../test/app/watch';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

const savedSecs = () =>
  phone.bodiesOf('PUT /progress').map(body => body.positionSec);

test('progress is saved every 10 s with no timer running', async () => {
  const { playTo } = await phone.watch('Harbour Lights');
  await playTo(12);
  await playTo(25);
  expect(savedSecs()).toEqual([10, 20]);
});

test.each([
  ['pausing', ({ player }) => player.pause()],
  ['leaving', ({ leave }) => leave()],
  [
    'going to the background',
    () => AppState.addEventListener.mock.lastCall[1]('background'),
  ],
])('%s saves the exact position', async (_, act) => {
  const viewing = await phone.watch('Harbour Lights', { startSec: 600 });
  await viewing.playTo(604);
  act(viewing);
  await settle();
  expect(savedSecs()).toEqual([604]);
});

test('a film resumes from progress that the server has yet to hear', async () => {
  phone.server.fail(500, { only: 'PUT /progress' });
  await phone.services.progress.report({
    itemId: phone.itemNamed('Harbour Lights').id,
    positionSec: 1200,
  });
  const { now } = await phone.watch('Harbour Lights');
  expect(now().media.startSec).toBe(1200);
});

test('a player that reports 0 while it loads does not lose the place', async () => {
  const { player, leave } = await phone.watch('Harbour Lights', {
    startSec: 600,
  });
  await player.chooseQuality('720p');
  for (let count = 0; count < 20; count++) {
    player.events.onProgress({ positionSec: 0 });
  }
  leave();
  await settle();
  expect(savedSecs()).not.toContain(0);
});

test('the playhead does not jump back while a seek lands', async () => {
  const { player } = await phone.watch('Harbour Lights');
  player.seek(900);
  player.events.onProgress({ positionSec: 0.25 });
  expect(player.playhead.get().positionSec).toBe(900);
});

test('closing the profile stops the film and keeps its progress for that profile', async () => {
  const { services } = phone;
  const { profile } = services.session.get();
  const { playTo, now } = await phone.watch('Harbour Lights', {
    startSec: 600,
  });
  await playTo(604);
  services.profiles.close();
  await settle();
  expect(now().phase).toBe('stopped');

  await services.profiles.open(profile, '1234');
  await settle();
  expect(phone.server.state.progress).toMatchObject([
    { profileId: profile.id, positionSec: 604 },
  ]);
});
