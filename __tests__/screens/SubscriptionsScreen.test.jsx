import { screen, waitFor } from '@testing-library/react-native';
import { GUIDE_REFUSED } from '../../contract/subscriptions';
import { refuse } from '../../dev/fake/refuse';
import { makeSubscription } from '../../dev/fake/subscriptions';
import { createFakeServer } from '../../dev/fakeServer';
import SubscriptionsScreen from '../../src/screens/SubscriptionsScreen';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { renderWithServices } from '../../test/app/renderWithServices';

const SLACK_WATER = makeSubscription({
  title: 'Slack Water',
  itemCount: 212,
  refreshedAt: new Date(2024, 5, 4, 12).toISOString(),
});

const COAST_TV = {
  type: 'iptv',
  sourceUrl: 'example.org/list',
  title: 'Coast TV',
  samples: ['Harbour News'],
};

const serverWith = (...subscriptions) =>
  createFakeServer({ subscriptions, feeds: [COAST_TV] });

async function open(server = serverWith(), options) {
  await renderWithServices(<SubscriptionsScreen route={{}} />, {
    server,
    ...options,
  });
  return server;
}

async function previewPlaylist() {
  await tap('Add a playlist');
  await fill('Playlist address', 'example.org/list');
  await tap('Preview');
}

test('a row shows its last refresh and its error', async () => {
  await open(serverWith({ ...SLACK_WATER, error: 'The host is away.' }));
  expect(
    await screen.findByText('212 episodes · Refreshed 4 Jun 2024'),
  ).toBeOnTheScreen();
  expect(screen.getByText('The host is away.')).toBeOnTheScreen();
});

test('the owner sees what is at an address before anything is added', async () => {
  const server = await open();
  await previewPlaylist();
  expect(await screen.findByText('Harbour News')).toBeOnTheScreen();
  expect(server.requestsTo('POST /subscriptions')).toEqual([]);
});

test('a new subscription shows in its panel', async () => {
  await open();
  await previewPlaylist();
  await tap('Subscribe');
  expect(
    await screen.findByRole('button', { name: 'IPTV, 1 playlist' }),
  ).toBeOnTheScreen();
});

test('changing the address takes its preview away', async () => {
  await open();
  await previewPlaylist();
  await screen.findByText('Harbour News');
  await fill('Playlist address', 'example.org/other');
  expect(screen.queryByText('Harbour News')).toBeNull();
});

test('a refusal appears under the field, which keeps its text', async () => {
  const server = await open();
  server.route('POST /subscriptions/preview', () =>
    refuse(422, 'That is a web page.'),
  );
  await previewPlaylist();
  expect(await screen.findByText('That is a web page.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Playlist address')).toHaveDisplayValue(
    'example.org/list',
  );
});

test("a guide's refusal belongs to the guide's field", async () => {
  const server = await open();
  server.route('POST /subscriptions/preview', () => refuse(422, GUIDE_REFUSED));
  await previewPlaylist();
  await screen.findByText(GUIDE_REFUSED);
  await fill('Guide address (optional)', 'example.org/guide');
  expect(screen.queryByText(GUIDE_REFUSED)).toBeNull();
});

test("the first search asks for the directory's address", async () => {
  await open();
  await tap('Add a podcast');
  await fill('Directory address', 'example.org/search');
  await tap('Use this directory');
  expect(
    await screen.findByText('Searches example.org/search'),
  ).toBeOnTheScreen();
});

test('removing asks first, and then takes the row away', async () => {
  await open(serverWith(SLACK_WATER));
  for (const name of ['More for Slack Water', 'Remove', 'Remove podcast']) {
    await tap(name);
  }
  await waitFor(() => expect(screen.queryByText(/212 episodes/)).toBeNull());
});

test('only the owner sees Add and Remove', async () => {
  await open(serverWith(SLACK_WATER), { profile: 'Sam' });
  await screen.findByText('Slack Water');
  expect(
    screen.queryByRole('button', { name: /^(Add a|More for)/ }),
  ).toBeNull();
});

test('an empty segment leads the owner to its form', async () => {
  await renderApp({ server: serverWith() });
  await tap('Library', 'tab');
  await tap('YouTube', 'tab');
  await tap('Add a channel');
  expect(await screen.findByLabelText('Channel')).toBeOnTheScreen();
});
