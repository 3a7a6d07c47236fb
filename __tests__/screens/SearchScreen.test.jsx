import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { serveFiles } from '../../test/app/downloading';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

let server;
let platform;
let services;

const type = async text =>
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
const result = name => screen.findByRole('button', { name });
const queriesSent = () =>
  server.requestsTo('GET /search').map(({ query }) => query.q);

beforeEach(async () => {
  ({ server, platform, services } = await renderApp());
  await tap('Search', 'tab');
});

test('results are grouped by kind', async () => {
  await type('o');
  expect(
    await screen.findByRole('heading', { name: 'Movies' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tracks' })).toBeOnTheScreen();
});

test('the server is asked only when typing pauses', async () => {
  const field = await screen.findByRole('searchbox');
  ['w', 'wi', 'win'].forEach(text => fireEvent.changeText(field, text));
  await result('Winter Post, movie');
  expect(queriesSent()).toEqual(['win']);
});

test('earlier results stay until newer ones land', async () => {
  await type('winter');
  await result('Winter Post, movie');
  server.fail('slow', { only: 'GET /search' });
  await type('harbour');
  await waitFor(() => expect(queriesSent()).toContain('harbour'));
  expect(await result('Winter Post, movie')).toBeOnTheScreen();
  await act(async () => server.recover());
  expect(await result('Harbour Lights, movie')).toBeOnTheScreen();
});

test('a result shows what matched when its title did not', async () => {
  await tap('Genre', 'tab');
  await type('comedy');
  expect(await result('The Long Orchard, movie')).toHaveTextContent(
    /Comedy · 1994/,
  );
});

test('a narrowed search that finds nothing offers to search everything', async () => {
  await tap('Actor', 'tab');
  await type('winter');
  await screen.findByRole('heading', { name: 'Nothing found for “winter”' });
  await tap('Search all');
  expect(await result('Winter Post, movie')).toBeOnTheScreen();
});

test('a submitted search can be run again from the recent ones', async () => {
  await type('winter');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await tap('Clear search');
  await tap('winter');
  expect(await result('Winter Post, movie')).toBeOnTheScreen();
});

test('undoing the clearing of recent searches keeps one made since', async () => {
  async function search(query) {
    await type(query);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await tap('Clear search');
  }
  await search('winter');
  await tap(/^Clear/);
  await search('harbour');
  await tap('Undo');
  expect(
    screen.getAllByRole('button', { name: /^(winter|harbour)$/ }),
  ).toHaveLength(2);
});

test('a failed search can be retried', async () => {
  server.fail(500, { only: 'GET /search' });
  await type('winter');
  await screen.findByRole('alert');
  server.recover();
  await tap('Retry');
  expect(await result('Winter Post, movie')).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    const items = server.state.items.filter(item => item.title === 'Arrival');
    const { downloads } = services;
    platform.transfers.fetch = serveFiles(server).fetch;
    await act(async () => downloads.add({ items, quality: 'original' }));
    await waitFor(() => expect(downloads.canPlay(items[0].id)).toBe(true));
    await act(async () => platform.network.change('none'));
  });

  test("a downloaded episode is found by its series' name", async () => {
    await type('signal');
    expect(await result(/^Arrival,.*downloaded$/)).toBeOnTheScreen();
  });

  test('a search that no download matches says that the server is needed', async () => {
    await type('winter');
    expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  });

  test('a search by artist passes over titles', async () => {
    await tap('Artist', 'tab');
    await type('arrival');
    expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  });
});

async function showMoreOfManyReels() {
  server.state.items = Array.from({ length: 60 }, (_, index) =>
    makeItem({ title: `Reel ${index + 1}` }),
  );
  await type('reel');
  await tap('Show more');
  await waitFor(() => expect(screen.queryByText('Show more')).toBeNull());
}

test('Show more reaches past the first results', async () => {
  await showMoreOfManyReels();
  fireEvent.scroll(screen.getByLabelText('Reel 1, movie'), {
    nativeEvent: { contentOffset: { y: 2000 } },
  });
  expect(await screen.findByLabelText('Reel 22, movie')).toBeOnTheScreen();
});

test('results far below the screen are not drawn', async () => {
  await showMoreOfManyReels();
  expect(screen.getAllByLabelText(/^Reel \d+, movie/).length).toBeLessThan(30);
});
