import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { HOME_URL } from '../../test/app/createTestServices';
import { serveFiles } from '../../test/app/downloading';
import { BLACK_HOLE } from '../../test/app/fakeNetwork';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const tileIn = async (row, name) =>
  within(await screen.findByLabelText(row)).findByRole('button', { name });
const hold = async (row, name) =>
  fireEvent(await tileIn(row, name), 'longPress');
const refresh = services => act(() => services.views.invalidate());

afterEach(() => jest.useRealTimers());

async function renderWithMovieStarted() {
  const phone = await renderApp();
  const itemId = phone.server.state.items[0].id;
  await act(() =>
    phone.services.progress.report({ itemId, positionSec: 4200 }),
  );
  await refresh(phone.services);
  return phone;
}

test('a started movie says how much of it is left', async () => {
  await renderWithMovieStarted();
  expect(
    await tileIn('Continue watching', 'Harbour Lights, movie, 42 minutes left'),
  ).toBeOnTheScreen();
});

test('Home is drawn from its cache before any request returns', async () => {
  const { hosts, restart } = await renderApp({ profile: 'Sam' });
  await screen.findByLabelText('Recently added');
  hosts.set(HOME_URL, BLACK_HOLE);
  await restart();
  expect(screen.getByLabelText('Recently added')).toBeOnTheScreen();
});

test('the feature card says why it is suggested', async () => {
  await renderApp();
  expect(
    await screen.findByRole('button', {
      name: 'Just added, Harbour Lights, movie',
    }),
  ).toBeOnTheScreen();
});

test('of the empty rows, only Favorites stays, with a hint', async () => {
  await renderApp();
  expect(await screen.findByText(/Tap the heart/)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Rediscover' })).toBeNull();
});

test('a server with no folders says to add some', async () => {
  await renderApp({ server: createFakeServer({ items: [] }) });
  expect(
    await screen.findByRole('heading', { name: 'Add folders on your server' }),
  ).toBeOnTheScreen();
});

test('an empty Home fills by itself once the server finds something', async () => {
  jest.useFakeTimers({
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate', 'clearImmediate'],
  });
  const { server } = await renderApp({
    server: createFakeServer({ items: [] }),
  });
  await screen.findByRole('heading', { name: 'Add folders on your server' });
  server.state.items.push(makeItem({ title: 'First Frost' }));
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await screen.findByLabelText('Recently added')).toBeOnTheScreen();
});

test('coming back to Home shows what has arrived since', async () => {
  const { server } = await renderApp();
  await screen.findByLabelText('Recently added');
  await tap('Search', 'tab');
  server.state.items.unshift(makeItem({ title: 'First Frost' }));
  await tap('Home', 'tab');
  expect(
    await tileIn('Recently added', 'First Frost, movie'),
  ).toBeOnTheScreen();
});

test('coming back to the app shows what has arrived since', async () => {
  AppState.addEventListener.mockClear();
  const { server } = await renderApp();
  await screen.findByLabelText('Recently added');
  server.state.items.unshift(makeItem({ title: 'First Frost' }));
  for (const [, onChange] of AppState.addEventListener.mock.calls) {
    onChange('active');
  }
  expect(
    await tileIn('Recently added', 'First Frost, movie'),
  ).toBeOnTheScreen();
});

test('a failed refresh keeps the rows under a retry row', async () => {
  const { server, services } = await renderApp();
  await screen.findByLabelText('Recently added');
  server.fail(500, { only: 'GET /home' });
  await refresh(services);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(
    await tileIn('Recently added', 'Winter Post, movie'),
  ).toBeOnTheScreen();
});

test('Retry loads a Home that failed', async () => {
  const server = createFakeServer();
  server.fail(500, { only: 'GET /home' });
  await renderApp({ server });
  await screen.findByRole('alert');
  server.recover();
  await tap('Retry');
  expect(
    await tileIn('Recently added', 'Winter Post, movie'),
  ).toBeOnTheScreen();
});

test('offline, a banner shows over the rows that were loaded', async () => {
  const { server, services } = await renderApp();
  await screen.findByLabelText('Recently added');
  server.fail('unreachable');
  await refresh(services);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Offline — showing downloads',
  );
  expect(
    await tileIn('Recently added', 'Winter Post, movie'),
  ).toBeOnTheScreen();
});

test('offline, Home does not suggest what cannot play', async () => {
  const { server, services } = await renderApp();
  await screen.findByText('Just added');
  server.fail('unreachable');
  await refresh(services);
  expect(screen.queryByText('Just added')).toBeNull();
});

test('a rediscovered photo goes by its day, not its file name', async () => {
  const server = createFakeServer();
  const caption = 'On this day in 2022';
  const items = [makeItem({ kind: 'photo', title: 'IMG_8501', caption })];
  server.route('GET /home', () => ({
    rows: [{ id: 'rediscover', title: 'Rediscover', items }],
  }));
  await renderApp({ server });
  await screen.findByText(caption);
  expect(screen.queryByText('IMG_8501')).toBeNull();
});

test('offline, Home leads with what is on the phone', async () => {
  const { server, services, platform } = await renderApp();
  const movie = Object.assign(server.state.items[0], { sizeBytes: 4000 });
  platform.transfers.fetch = serveFiles(server).fetch;
  const selection = { items: [movie], quality: 'original', title: movie.title };
  await act(async () => services.downloads.add(selection));
  await tileIn('Recently added', /downloaded$/);
  server.fail('unreachable');
  await refresh(services);
  expect(await tileIn('On this phone', /^Harbour Lights/)).toBeOnTheScreen();
});

test("the avatar's menu leads back to the profiles", async () => {
  const { services } = await renderApp();
  await tap('Menu');
  await tap('Switch profile');
  await waitFor(() => expect(services.session.get().profile).toBeNull());
});

describe('holding a tile', () => {
  test('adds it to Favorites', async () => {
    await renderApp();
    await hold('Recently added', 'Winter Post, movie');
    await tap('Add to Favorites');
    expect(await tileIn('Favorites', 'Winter Post, movie')).toBeOnTheScreen();
  });

  test('marks it watched before the server answers', async () => {
    const { server } = await renderApp();
    await hold('Recently added', 'Winter Post, movie');
    server.fail('slow', { only: 'PUT /watched/:id' });
    await tap('Mark as watched');
    expect(
      await tileIn('Recently added', 'Winter Post, movie, watched'),
    ).toBeOnTheScreen();
    await act(async () => server.recover());
  });

  test('asks before it marks a whole series', async () => {
    const { server } = await renderApp();
    await hold('Recently added', /^Signal Hill, series/);
    await tap('Mark as watched');
    await screen.findByText('Mark every episode as watched?');
    expect(server.requestsTo('PUT /watched/:id')).toHaveLength(0);
  });

  test('offline, offers no Play for what is not on the phone', async () => {
    const { server, services } = await renderApp();
    await hold('Recently added', 'Winter Post, movie');
    await screen.findByRole('button', { name: 'Play' });
    server.fail('unreachable');
    await act(() => services.views.invalidate());
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });

  test('takes a refused favorite back, and says why', async () => {
    const { server } = await renderApp();
    server.fail(404, {
      only: 'PUT /favorites/:id',
      message: 'That item is gone.',
    });
    await hold('Recently added', 'Winter Post, movie');
    await tap('Add to Favorites');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That item is gone.',
    );
    await hold('Recently added', 'Winter Post, movie');
    expect(
      screen.getByRole('button', { name: 'Add to Favorites' }),
    ).toBeOnTheScreen();
  });

  test('removes it from Continue watching, and Undo brings it back', async () => {
    await renderWithMovieStarted();
    await hold('Continue watching', /^Harbour Lights/);
    await tap('Remove from Continue watching');
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Continue watching').length).toBe(0),
    );
    await tap('Undo');
    expect(
      await tileIn('Continue watching', /42 minutes left/),
    ).toBeOnTheScreen();
  });
});
