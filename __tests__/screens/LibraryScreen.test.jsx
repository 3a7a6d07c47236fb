import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { useLibraryItems } from '../../src/hooks/useLibraryItems';
import { createTestServices } from '../../test/app/createTestServices';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { renderHookWithServices } from '../../test/app/renderHookWithServices';

const WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: WINDOW }));

async function openLibrary(options) {
  const phone = await renderApp({ profile: 'Sam', ...options });
  await tap('Library', 'tab');
  return phone;
}

function expectMovies(titles) {
  const shown = () =>
    screen
      .getAllByLabelText(/, movie$/)
      .map(tile => tile.props.accessibilityLabel);
  return waitFor(() =>
    expect(shown()).toEqual(titles.map(title => `${title}, movie`)),
  );
}

async function filterBy(...choices) {
  for (const name of ['Filter', ...choices, 'Done']) {
    await tap(name);
  }
}

function createHugeServer() {
  const server = createFakeServer();
  server.route('GET /library', ({ query: { offset, limit } }) => ({
    total: 100000,
    items: Array.from({ length: limit }, (_, index) =>
      makeItem({ title: `Movie ${Number(offset) + index}` }),
    ),
  }));
  server.route('GET /library/facets', () => ({
    letters: [
      { letter: 'A', offset: 0 },
      { letter: 'M', offset: 60000 },
    ],
  }));
  return server;
}

async function jumpToNextLetter() {
  const scrubber = await screen.findByRole('adjustable', {
    name: 'Jump to letter',
  });
  fireEvent(scrubber, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

const offsetsAskedOf = server =>
  server.requestsTo('GET /library').map(({ query }) => Number(query.offset));

test('the Library opens on movies, by title', async () => {
  await openLibrary();
  await expectMovies(['Harbour Lights', 'The Long Orchard', 'Winter Post']);
});

test('the TV segment lists series', async () => {
  await openLibrary();
  await tap('TV', 'tab');
  expect(
    await screen.findByRole('button', { name: 'Signal Hill, series' }),
  ).toBeOnTheScreen();
});

test('sorting by year puts the newest first', async () => {
  await openLibrary();
  await tap('Sort');
  await tap(/^Year/, 'radio');
  await expectMovies(['Winter Post', 'Harbour Lights', 'The Long Orchard']);
});

test('a genre narrows the list until its chip is removed', async () => {
  await openLibrary();
  await filterBy('Comedy');
  await expectMovies(['The Long Orchard']);
  await tap('Remove Comedy');
  expect(await screen.findByText('3 movies')).toBeOnTheScreen();
});

test('a year narrows the list', async () => {
  await openLibrary();
  await filterBy('Year, Any', '1994');
  await expectMovies(['The Long Orchard']);
});

test('as a list, each movie is a row with its own menu', async () => {
  await openLibrary();
  await tap('Show as list');
  expect(await screen.findAllByLabelText(/^More for /)).toHaveLength(3);
});

test('filters that match nothing can be cleared', async () => {
  await openLibrary();
  await filterBy('Comedy', 'Year, Any', '2022');
  await tap('Clear filters');
  expect(await screen.findByText('3 movies')).toBeOnTheScreen();
});

test('Filter says when there are no genres or years to choose from', async () => {
  const items = [makeItem({ title: 'Rip', year: null })];
  await openLibrary({ server: createFakeServer({ items }) });
  await tap('Filter');
  expect(await screen.findByText(/no genres or years/)).toBeOnTheScreen();
});

test('a movie marked watched leaves the unwatched list', async () => {
  await openLibrary();
  await tap('Show as list');
  await tap('Filter');
  await tap('Unwatched only', 'switch');
  await tap('Done');
  await tap('More for Harbour Lights');
  await tap('Mark as watched');
  await expectMovies(['The Long Orchard', 'Winter Post']);
});

test("one segment's filter leaves the others alone", async () => {
  await openLibrary();
  await filterBy('Comedy');
  await tap('TV', 'tab');
  expect(await screen.findByText('1 series')).toBeOnTheScreen();
});

test('a segment remembers its choices after a restart', async () => {
  const { restart } = await openLibrary();
  await filterBy('Comedy');
  await expectMovies(['The Long Orchard']);
  await restart();
  await tap('Library', 'tab');
  await expectMovies(['The Long Orchard']);
});

test('with no folders, it says to add some', async () => {
  await openLibrary({ server: createFakeServer({ items: [] }) });
  await screen.findByRole('tab', { name: 'Movies' });
  expect(
    await screen.findByRole('heading', { name: 'Add folders on your server' }),
  ).toBeOnTheScreen();
});

test('with no network, it blames the connection and not the server', async () => {
  const { platform } = await openLibrary();
  await act(async () => platform.network.change('none'));
  await tap('TV', 'tab');
  expect(await screen.findByText(/Connect to Wi-Fi/)).toBeOnTheScreen();
});

test('offline, a segment that was never opened leads to Downloads', async () => {
  const { server } = await openLibrary();
  server.fail('unreachable');
  await tap('TV', 'tab');
  await tap('Open Downloads');
  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

test('the grid keeps its place while a player turns the phone on its side', async () => {
  const turnTo = (width, height) =>
    act(async () =>
      Dimensions.set({ window: { ...WINDOW, width, height, fontScale: 1 } }),
    );
  await turnTo(390, 844);
  await openLibrary();
  const tile = await screen.findByLabelText('Winter Post, movie');
  await turnTo(844, 390);
  expect(tile).toBeOnTheScreen();
});

describe('in a library of 100,000 movies', () => {
  test('only the tiles near the screen are mounted', async () => {
    await openLibrary({ server: createHugeServer() });
    await screen.findByText('Movie 0');
    expect(screen.getAllByText(/^Movie \d+$/).length).toBeLessThan(100);
  });

  test('the scrubber loads a letter without the pages before it', async () => {
    const { server } = await openLibrary({ server: createHugeServer() });
    await jumpToNextLetter();
    await waitFor(() => expect(offsetsAskedOf(server)).toContain(60000));
    expect(offsetsAskedOf(server)).not.toContain(240);
  });

  test('a finger that slides down the scrubber loads the letter under it', async () => {
    const { server } = await openLibrary({ server: createHugeServer() });
    await screen.findByLabelText('Jump to letter');
    await act(async () =>
      fireGestureHandler(getByGestureTestId('letters'), [
        { y: 5 },
        { y: 5 },
        { y: 30 },
      ]),
    );
    await waitFor(() => expect(offsetsAskedOf(server)).toContain(60000));
  });

  test('the scrubber stays below the tools, however tall they grow', async () => {
    await openLibrary({ server: createHugeServer() });
    const scrubber = await screen.findByLabelText('Jump to letter');
    const nativeEvent = { layout: { y: 0, height: 900 } };
    await act(async () =>
      fireEvent(screen.getByLabelText('Sort'), 'layout', { nativeEvent }),
    );
    expect(StyleSheet.flatten(scrubber.props.style).top).toBeGreaterThan(900);
  });

  test('a later page that fails can be tried again', async () => {
    const { server } = await openLibrary({ server: createHugeServer() });
    await screen.findByLabelText('Jump to letter');
    server.fail(422, { only: 'GET /library', message: 'Not now.' });
    await jumpToNextLetter();
    await screen.findByText('Not now.');
    server.recover();
    await tap('Retry');
    await waitFor(() => expect(screen.queryByText('Not now.')).toBeNull());
  });

  test('scrolling on by a page asks for only the next one', async () => {
    const { services, server } = await createTestServices({
      server: createHugeServer(),
    });
    const { result } = renderHookWithServices(
      () => useLibraryItems({ kind: 'movie' }),
      services,
    );
    act(() => result.current.lookAt(60000));
    await waitFor(() =>
      expect(result.current.itemAt(60120)?.title).toBe('Movie 60120'),
    );
    const askedBefore = offsetsAskedOf(server).length;

    act(() => result.current.lookAt(60120));
    await waitFor(() =>
      expect(result.current.itemAt(60240)?.title).toBe('Movie 60240'),
    );
    expect(offsetsAskedOf(server).slice(askedBefore)).toEqual([60240]);
  });
});
