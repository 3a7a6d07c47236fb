import { act, screen } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { isWorthANotice } from '../../src/components/home/homeRules';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const notice = () => screen.queryByText(/no details$/);

const bareMovies = length =>
  Array.from({ length }, (_, index) => makeItem({ title: `Film ${index}` }));

const withBareMovies = count => createFakeServer({ items: bareMovies(count) });

async function leaveAndReturn() {
  await tap('Search', 'tab');
  await tap('Home', 'tab');
}

async function scanTo(items, { server, services }) {
  server.state.items = items;
  await act(() => services.views.invalidate());
  await leaveAndReturn();
}

test("the owner's Home counts the movies without details, and leads to the ways out", async () => {
  await renderApp({ server: withBareMovies(3) });
  await tap(/^3 movies have no details/);
  expect(await screen.findByText('Add NFO files')).toBeOnTheScreen();
});

test('another profile is not told, and asks nothing of it', async () => {
  const server = withBareMovies(3);
  await renderApp({ server, profile: 'Sam' });
  expect(notice()).toBeNull();
  expect(server.requestsTo('GET /missing-details')).toEqual([]);
});

test('the notice goes while the phone is offline', async () => {
  const { hosts, services } = await renderApp({ server: withBareMovies(3) });
  hosts.clear();
  await act(() => services.transport.confirm());
  expect(notice()).toBeNull();
});

test('a late count neither holds Home up nor moves its rows', async () => {
  const server = withBareMovies(3);
  server.fail('slow', { only: 'GET /missing-details' });
  await renderApp({ server });
  await screen.findByLabelText('Recently added');
  await act(async () => server.recover());
  expect(notice()).toBeNull();
  await leaveAndReturn();
  expect(notice()).toBeOnTheScreen();
});

test('a notice that was put away stays away after a restart', async () => {
  const { restart } = await renderApp({ server: withBareMovies(3) });
  await tap('Hide this notice');
  await restart();
  expect(notice()).toBeNull();
});

test('it comes back for new bare movies, after the first ones got their details', async () => {
  const phone = await renderApp({ server: withBareMovies(12) });
  await tap('Hide this notice');
  await scanTo(bareMovies(1), phone);
  await scanTo(bareMovies(11), phone);
  expect(notice()).toHaveTextContent('11 movies have no details');
});

test.each([
  { count: 0, putAwayAt: null, shows: false },
  { count: 1, putAwayAt: null, shows: true },
  { count: 12, putAwayAt: 3, shows: false },
  { count: 13, putAwayAt: 3, shows: true },
  { count: 249, putAwayAt: 200, shows: false },
  { count: 250, putAwayAt: 200, shows: true },
])(
  'with $count bare titles, put away at $putAwayAt, the notice shows: $shows',
  ({ count, putAwayAt, shows }) => {
    expect(isWorthANotice(count, putAwayAt)).toBe(shows);
  },
);
