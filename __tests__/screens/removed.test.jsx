import { screen, waitFor } from '@testing-library/react-native';
import { makeSource } from '../../dev/fake/sources';
import { makeSubscription } from '../../dev/fake/subscriptions';
import { createFakeServer } from '../../dev/fakeServer';
import SourcesScreen from '../../src/screens/SourcesScreen';
import SubscriptionsScreen from '../../src/screens/SubscriptionsScreen';
import { tap } from '../../test/app/gestures';
import { renderWithServices } from '../../test/app/renderWithServices';

async function removeMovies(kept, { isSlow = false } = {}) {
  const server = createFakeServer({
    sources: [makeSource({ path: '/media/Films', kept })],
  });
  if (isSlow) {
    server.fail('slow', { only: 'DELETE /sources/:id' });
  }
  await renderWithServices(<SourcesScreen />, { server });
  for (const name of ['More for Films', 'Remove', 'Remove folder']) {
    await tap(name);
  }
  return server;
}

async function openWithRemovedPodcast(options) {
  const removed = makeSubscription({
    title: 'Slack Water',
    itemCount: 212,
    removedAt: new Date().toISOString(),
  });
  const server = createFakeServer({ removedSubscriptions: [removed] });
  await renderWithServices(<SubscriptionsScreen route={{}} />, {
    server,
    ...options,
  });
}

test('a large folder says that it is being removed', async () => {
  const server = await removeMovies({}, { isSlow: true });
  expect(await screen.findByText('Removing Films…')).toBeOnTheScreen();
  server.recover();
  expect(await screen.findByText('Films removed')).toBeOnTheScreen();
});

test('a removed folder is added again with one tap', async () => {
  await removeMovies();
  await tap('Add again: Films');
  expect(await screen.findByText('Scanning')).toBeOnTheScreen();
});

test('a folder that cannot be added again says why', async () => {
  const server = await removeMovies();
  server.fail(409, {
    only: 'POST /removed-sources/:id/restore',
    message: 'That folder is in use.',
  });
  await tap('Add again: Films');
  expect(await screen.findByText('That folder is in use.')).toBeOnTheScreen();
});

test('erasing first names what would be lost', async () => {
  const server = await removeMovies({ played: 12, favorites: 1, pictures: 2 });
  await tap('Erase: Films');
  await screen.findByText(/for 12 items, 1 favorite and 2 chosen pictures\./);
  expect(server.state.removedSources).toHaveLength(1);
});

test('an erased folder leaves the list', async () => {
  await removeMovies();
  await tap('Erase: Films');
  await tap('Erase for good');
  await waitFor(() => expect(screen.queryByText('/media/Films')).toBeNull());
});

test('a removed subscription is added again with one tap', async () => {
  await openWithRemovedPodcast();
  await tap('Add again: Slack Water');
  expect(await screen.findByText(/212 episodes/)).toBeOnTheScreen();
});

test('only the owner sees removed subscriptions', async () => {
  await openWithRemovedPodcast({ profile: 'Sam' });
  await screen.findByText(/^No podcasts yet/);
  expect(screen.queryByText('Slack Water')).toBeNull();
});
