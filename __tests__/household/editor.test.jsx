import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { OWNER_PIN } from '../../dev/fake/seed';
import { makeSource } from '../../dev/fake/sources';
import { makeSubscription } from '../../dev/fake/subscriptions';
import { createFakeServer } from '../../dev/fakeServer';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const CARTOONS = makeSource({ path: '/media/Cartoons' });
const STORIES = makeSubscription({ title: 'Bedtime Stories' });

async function editSam(limits) {
  const server = createFakeServer({
    sources: [makeSource({ path: '/media/Thrillers' }), CARTOONS],
    subscriptions: [STORIES],
  });
  const sam = Object.assign(server.state.profiles[1], limits);
  await renderApp({ server, profile: null });
  await tap('Edit profiles');
  await fill('PIN', OWNER_PIN);
  await tap('Edit Sam');
  return { server, sam };
}

async function chooseAge(name) {
  await tap(/^Age limit/);
  await tap(name, 'radio');
}

test('the owner gives a child an age limit and allows what is unrated', async () => {
  const { sam } = await editSam();
  await chooseAge(/^Up to age 12/);
  await tap('Allow unrated', 'switch');
  await tap('Save profile');
  expect(sam).toMatchObject({
    ageLimit: 12,
    allowUnrated: true,
  });
});

test('the owner chooses among folders and subscriptions', async () => {
  const { sam } = await editSam();
  await tap('Sources, All');
  await tap('All sources', 'switch');
  await tap(/^Cartoons/, 'checkbox');
  await tap(/^Bedtime Stories/, 'checkbox');
  await tap('Use these sources');
  await tap('Save profile');
  expect(sam.sourceIds).toEqual([CARTOONS.id, STORIES.id]);
});

test('ticking a source keeps the tick of one that is removed', async () => {
  const removedId = randomUUID();
  const { sam } = await editSam({ sourceIds: [removedId] });
  await tap(/^Sources/);
  await tap(/^Cartoons/, 'checkbox');
  await tap('Use these sources');
  await tap('Save profile');
  expect(sam.sourceIds).toEqual([removedId, CARTOONS.id]);
});

test('renaming a child keeps their limits', async () => {
  const limits = { ageLimit: 9, allowUnrated: true, sourceIds: [CARTOONS.id] };
  const { sam } = await editSam(limits);
  await fill('Name', 'Sammy');
  await tap('Save profile');
  expect(sam).toMatchObject({ name: 'Sammy', ...limits });
});

test('a profile that is made an owner loses its limits', async () => {
  const { sam } = await editSam({ ageLimit: 17 });
  await tap('Owner', 'switch');
  await fill('New PIN', '2468');
  await tap('Save profile');
  expect(sam).toMatchObject({ isOwner: true, ageLimit: null });
});

test('a new name keeps the PIN and the limit that another phone gave meanwhile', async () => {
  const { sam } = await editSam();
  Object.assign(sam, { pin: '7777', ageLimit: 7 });
  await fill('Name', 'Sammy');
  await tap('Save profile');
  expect(sam).toMatchObject({ name: 'Sammy', pin: '7777', ageLimit: 7 });
});

test("Done takes the owner's rights away from the phone", async () => {
  const { server } = await editSam();
  await tap('Save profile');
  await tap('Done');
  await waitFor(() => expect(server.state.devices[0].profileId).toBeNull());
});
