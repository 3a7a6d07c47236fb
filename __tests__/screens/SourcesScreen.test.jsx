import { screen } from '@testing-library/react-native';
import { makeSource } from '../../dev/fake/sources';
import { createFakeServer } from '../../dev/fakeServer';
import SourcesScreen from '../../src/screens/SourcesScreen';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { renderWithServices } from '../../test/app/renderWithServices';

const PATH_FIELD = 'Folder on the server';
const NEXT_REFRESH = { timeout: 20_000 };

async function openSources(server = createFakeServer()) {
  await renderWithServices(<SourcesScreen />, { server });
  return server;
}

const openWithMovies = fields =>
  openSources(
    createFakeServer({
      sources: [makeSource({ path: '/media/Movies', ...fields })],
    }),
  );

test('an empty Home leads the owner to adding a folder', async () => {
  await renderApp({ server: createFakeServer({ items: [] }) });
  await tap('Add a folder');
  expect(await screen.findByText(/^No folders yet/)).toBeOnTheScreen();
});

test('the owner walks to a folder and adds it', async () => {
  const server = await openSources();
  for (const name of ['TV', '/', 'media', 'TV', 'Add this folder']) {
    await tap(name);
  }
  expect(await screen.findByText('Scanning')).toBeOnTheScreen();
  expect(server.state.sources).toMatchObject([
    { type: 'tv', path: '/media/TV' },
  ]);
});

test('the folder browser goes back up', async () => {
  await openSources();
  for (const name of ['Music', '/', 'media', 'Up one folder']) {
    await tap(name);
  }
  expect(screen.getByLabelText(PATH_FIELD)).toHaveDisplayValue('/');
});

test('a folder of many folders shows them a part at a time', async () => {
  const films = Array.from({ length: 60 }, (_, index) => `/Film ${index + 1}`);
  await openSources(createFakeServer({ folders: ['/', ...films] }));
  await tap('Movies');
  await tap('/');
  expect(screen.queryByText('Film 60')).toBeNull();
  await tap('Show more');
  expect(screen.getByText('Film 60')).toBeOnTheScreen();
});

test('a refused path stays in its field, with the reason', async () => {
  await openSources();
  await tap('Music');
  await fill(PATH_FIELD, '/media/Muisc');
  await tap('Add this folder');
  expect(await screen.findByRole('alert')).toHaveTextContent(/has no folder/);
  expect(screen.getByLabelText(PATH_FIELD)).toHaveDisplayValue('/media/Muisc');
});

test('adding with no folder chosen asks for one', async () => {
  await openSources();
  await tap('Music');
  await tap('Add this folder');
  expect(await screen.findByRole('alert')).toHaveTextContent(/full path/);
});

test('a scan shows its progress, and then what it found', async () => {
  const scan = {
    isIndexing: true,
    filesFound: 40,
    filesToRead: 40,
    filesRead: 10,
  };
  const server = await openWithMovies({ scan });
  expect(await screen.findByText('10 of 40 files read')).toBeOnTheScreen();

  Object.assign(server.state.sources[0], {
    scan: { isIndexing: false },
    counts: { movie: 40 },
  });
  expect(
    await screen.findByText('40 movies', {}, NEXT_REFRESH),
  ).toBeOnTheScreen();
});

test('every unreadable file is listed with its reason', async () => {
  const problems = Array.from({ length: 61 }, (_, index) => ({
    path: `Film ${index + 1}.mkv`,
    reason: index < 60 ? 'It is damaged.' : 'It is empty.',
  }));
  await openWithMovies({ problems });
  await tap('61 files could not be read');
  await tap('Show more');
  expect(await screen.findByText('Film 61.mkv')).toBeOnTheScreen();
  expect(screen.getByText('It is empty.')).toBeOnTheScreen();
});

test('Scan now starts a scan', async () => {
  await openWithMovies();
  await tap('More for Movies');
  await tap('Scan now');
  expect(await screen.findByText('Scanning')).toBeOnTheScreen();
});

test('a source whose drive is gone can be pointed at another folder', async () => {
  await openWithMovies({ path: '/gone/Movies', state: 'offline' });
  await tap('More for Movies');
  for (const name of ['Change path', '/', 'backup', 'Use this folder']) {
    await tap(name);
  }
  expect(await screen.findByText('/backup')).toBeOnTheScreen();
});

test('a WebDAV source leads to the console, not to the folder browser', async () => {
  await openWithMovies({ kind: 'webdav', path: 'https://nas.example/Movies' });
  await tap('More for Movies');
  expect(await screen.findByText(/on the server's console/)).toBeOnTheScreen();
  expect(screen.queryByText('Change path')).toBeNull();
});

test('removing a source asks first', async () => {
  const server = await openWithMovies();
  await tap('More for Movies');
  await tap('Remove');
  expect(server.state.sources).toHaveLength(1);
  await tap('Remove folder');
  expect(await screen.findByText(/^No folders yet/)).toBeOnTheScreen();
});

test('a removal that fails says why', async () => {
  const server = await openWithMovies();
  server.fail(507, {
    only: 'DELETE /sources/:id',
    message: 'The disk is full.',
  });
  await tap('More for Movies');
  await tap('Remove');
  await tap('Remove folder');
  expect(await screen.findByText('The disk is full.')).toBeOnTheScreen();
});
