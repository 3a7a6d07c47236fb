import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { serveFiles } from '../../test/app/downloading';
import { fill, openFromMenu, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { serverWithPlaylist } from '../../test/app/withPlaylist';

const shownTitles = () =>
  screen
    .getAllByRole('button', { name: /^Reorder / })
    .map(handle => handle.props.accessibilityLabel.replace('Reorder ', ''));

async function openEditor(
  home = serverWithPlaylist('Morning', 'Noon', 'Dusk'),
) {
  await renderApp(home);
  await openFromMenu('Playlists');
  await tap(/^Evening/);
  await screen.findByRole('button', { name: 'Playlist options' });
  return home;
}

async function chooseFor(title, action) {
  await tap(`More for ${title}`);
  await tap(action);
}

async function addFromHome(home, name) {
  await renderApp(home);
  const tiles = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent(tiles.at(-1), 'longPress'));
  await tap('Add to playlist');
}

const expectStored = (home, titles) =>
  waitFor(() => expect(home.storedTitles()).toEqual(titles));

test('no playlists gets a hint', async () => {
  await renderApp();
  await openFromMenu('Playlists');
  expect(await screen.findByText('No playlists yet')).toBeOnTheScreen();
});

test('a new playlist opens with a hint on how to fill it', async () => {
  await renderApp();
  await openFromMenu('Playlists');
  await tap('New playlist');
  await fill('Name', 'Road trip');
  await tap('Create playlist');
  expect(await screen.findByText(/^Choose Add to playlist/)).toBeOnTheScreen();
});

test('an empty playlist leads to the Library', async () => {
  await openEditor(serverWithPlaylist());
  await tap('Browse the library');
  expect(await screen.findByText('3 movies')).toBeOnTheScreen();
});

test('an entry moves without dragging', async () => {
  const home = await openEditor();
  await chooseFor('Noon', 'Move up');
  await expectStored(home, ['Noon', 'Morning', 'Dusk']);
  await chooseFor('Morning', 'Move down');
  await expectStored(home, ['Noon', 'Dusk', 'Morning']);
});

test('a screen reader moves an entry from its actions', async () => {
  const home = await openEditor();
  const row = screen.getByRole('button', { name: /^Dusk, track/ });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'Move to top' },
    }),
  );
  await expectStored(home, ['Dusk', 'Morning', 'Noon']);
});

test('a move shows before the server has answered', async () => {
  const { server } = await openEditor();
  server.fail('slow', { only: 'PUT /playlists/:id' });
  await chooseFor('Noon', 'Move up');
  expect(shownTitles()).toEqual(['Noon', 'Morning', 'Dusk']);
  await act(async () => server.recover());
});

test('a move that is refused goes back, with the reason', async () => {
  const { server } = await openEditor();
  server.fail(422, { only: 'PUT /playlists/:id', message: 'Not now.' });
  await chooseFor('Noon', 'Move up');
  expect(await screen.findByText('Not now.')).toBeOnTheScreen();
  expect(shownTitles()).toEqual(['Morning', 'Noon', 'Dusk']);
});

test('one Undo puts back several removals in their places', async () => {
  const home = await openEditor();
  await chooseFor('Morning', 'Remove from playlist');
  await chooseFor('Noon', 'Remove from playlist');
  await screen.findByText('Removed 2 items');
  expect(home.storedTitles()).toEqual(['Dusk']);
  await tap('Undo');
  await expectStored(home, ['Morning', 'Noon', 'Dusk']);
});

test('an entry whose file is missing says so, and keeps its place in a reorder', async () => {
  const home = serverWithPlaylist('Morning', 'Noon', 'Dusk');
  home.itemNamed('Noon').missing = true;
  await openEditor(home);
  expect(screen.getByText('The file is missing')).toBeOnTheScreen();
  await chooseFor('Dusk', 'Move to top');
  await expectStored(home, ['Dusk', 'Morning', 'Noon']);
});

test('a playlist is renamed', async () => {
  await openEditor();
  await tap('Playlist options');
  await tap('Rename');
  await fill('Name', 'Late');
  await tap('Save name');
  expect(
    await screen.findByRole('heading', { name: 'Late' }),
  ).toBeOnTheScreen();
});

test('deleting asks first, and leads back to the list', async () => {
  await openEditor();
  await tap('Playlist options');
  await tap('Delete');
  await tap('Delete playlist');
  expect(await screen.findByText('No playlists yet')).toBeOnTheScreen();
});

test('an album is added as its tracks, in order', async () => {
  const home = serverWithPlaylist('Winter Post');
  await addFromHome(home, /^Two Halves/);
  await tap(/^Evening/);
  await expectStored(home, ['Winter Post', 'Morning', 'Noon', 'Dusk']);
});

test('adding an item a second time asks first', async () => {
  const home = serverWithPlaylist('Winter Post');
  await addFromHome(home, /^Winter Post/);
  await tap(/Already added/);
  await tap('Add again');
  await expectStored(home, ['Winter Post', 'Winter Post']);
});

test('an item can start a new playlist', async () => {
  const home = serverWithPlaylist();
  await addFromHome(home, /^Winter Post/);
  await tap('New playlist');
  await fill('Name', 'Snow');
  await tap('Create playlist');
  await screen.findByText('Added to Snow');
  expect(home.storedTitles(home.server.state.playlists[0])).toEqual([
    'Winter Post',
  ]);
});

test('an import shows the lines that were left out', async () => {
  const { server, playlist } = serverWithPlaylist('Noon');
  const file = { id: 'file', name: 'Trip', path: 'Trip.m3u' };
  const leftOut = [
    { lineNo: 2, text: 'Lost.mp3', reason: 'It is not in the library.' },
  ];
  server.route('GET /playlist-files', () => ({ items: [file], total: 1 }));
  server.route('POST /playlist-files/:id/import', () => ({
    playlist,
    leftOut,
    leftOutCount: 1,
  }));
  await renderApp({ server });
  await openFromMenu('Playlists');
  await tap('Import');
  await tap(/^Trip/);
  expect(await screen.findByText('Lost.mp3')).toBeOnTheScreen();
});

test('a season is added from its series', async () => {
  const home = serverWithPlaylist();
  home.itemNamed('The Keeper').season = 2;
  await renderApp(home);
  await tap(/^Signal Hill/);
  await tap('Add season to playlist');
  await tap(/^Evening/);
  await expectStored(home, ['Arrival', 'Low Tide']);
});

test('a playlist is downloaded without its radio station', async () => {
  const home = serverWithPlaylist('Morning');
  const station = makeItem({ kind: 'radio', title: 'Bay FM', isLive: true });
  home.server.state.items.push(station);
  home.playlist.itemIds.push(station.id);
  const { platform, services } = await renderApp(home);
  platform.transfers.fetch = serveFiles(home.server).fetch;
  await openFromMenu('Playlists');
  await tap(/^Evening/);
  await tap('Download playlist');
  await screen.findByRole('radio', { name: /^Original/ });
  await tap('Download');
  await screen.findByRole('button', { name: 'Downloaded' });
  expect(services.downloads.all()).toMatchObject([
    { item: { title: 'Morning' } },
  ]);
});
