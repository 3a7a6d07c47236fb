import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentItemOf } from '../../src/playback/audio/queue';
import { serveFiles } from '../../test/app/downloading';
import { createFakePlatform } from '../../test/app/fakePlatform';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const LONG_TIMEOUT = { timeout: 20_000 };
const MOVIE = 'Harbour Lights';

const findButton = async name =>
  (await screen.findAllByRole('button', { name }, LONG_TIMEOUT)).pop();
const findText = text => screen.findByText(text, {}, LONG_TIMEOUT);

async function press(name) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

async function openDownloadsOf(titles, { prepare, ...options } = {}) {
  const phone = await renderApp(options);
  const { server, platform, services } = phone;
  const items = server.state.items.filter(item => titles.includes(item.title));
  items.forEach(item => (item.sizeBytes = 4000));
  platform.transfers.fetch = serveFiles(server).fetch;
  prepare?.({ ...phone, items });
  await press('Downloads');
  await act(async () =>
    services.downloads.add({ items, quality: 'original', title: titles[0] }),
  );
  return phone;
}

test('with no downloads, one line says how to get some', async () => {
  await openDownloadsOf([]);
  expect(
    await findText('Tap Download on anything to play it offline.'),
  ).toBeOnTheScreen();
});

test('episodes are grouped under their series, beside the storage used', async () => {
  await openDownloadsOf(['Arrival', 'Low Tide', MOVIE]);
  expect(await findButton('Signal Hill, 2 episodes, 8 KB')).toBeOnTheScreen();
  expect(await findText('12 KB used')).toBeOnTheScreen();
});

test('deleting asks first, and says how much it frees', async () => {
  const { platform } = await openDownloadsOf([MOVIE]);
  await press(`Delete ${MOVIE}`);
  expect(await findText(/^This frees 4 KB\./)).toBeOnTheScreen();
  await press('Delete download');
  await findText('No downloads yet');
  expect(platform.files.contents.size).toBe(0);
});

test('a download that ran out of room says so, and Retry finishes it', async () => {
  const { platform } = await openDownloadsOf([MOVIE], {
    prepare: phone => (phone.platform.files.capacityBytes = 100),
  });
  await findText('Not enough storage');
  platform.files.capacityBytes = 64e9;
  await press(`Retry ${MOVIE}`);
  expect(await findText('Ready to play')).toBeOnTheScreen();
});

test('an iPhone says to keep the app open while a file is being prepared', async () => {
  await openDownloadsOf([MOVIE], {
    platform: createFakePlatform({ os: 'ios' }),
    prepare: ({ items }) => (items[0].preparedFraction = 0.25),
  });
  await findText('Preparing · 25%');
  expect(screen.getByText(/^Keep Porchlight open/)).toBeOnTheScreen();
});

test("Detail's button says that a file is being prepared", async () => {
  await openDownloadsOf([MOVIE], {
    prepare: ({ items }) => (items[0].preparedFraction = 0.25),
  });
  await press('Back');
  await press(`${MOVIE}, movie`);
  expect(await findButton('Preparing')).toBeOnTheScreen();
});

test('the Detail of a download opens offline, though it was never visited', async () => {
  const { platform } = await openDownloadsOf([MOVIE]);
  const row = await findButton(`${MOVIE}, movie, downloaded`);
  await act(async () => platform.network.change('none'));
  fireEvent(row, 'longPress');
  await press('Details');
  expect(await findButton('Downloaded')).toBeOnTheScreen();
  expect(await findButton('Play')).toBeEnabled();
});

test('the viewer sees the size of each quality, and gets the one that they choose', async () => {
  const { server, platform, services } = await renderApp();
  platform.transfers.fetch = serveFiles(server).fetch;
  fireEvent(await findButton(`${MOVIE}, movie`), 'longPress');
  await press('Download');
  await screen.findByRole('radio', { name: 'Original, 48 KB' }, LONG_TIMEOUT);
  fireEvent.press(screen.getByRole('radio', { name: '480p, About 12 KB' }));
  await press('Download');
  expect(services.downloads.all()).toMatchObject([{ quality: '480p' }]);
});

test('Download on an album that is all here says so', async () => {
  const { server, platform, services } = await renderApp();
  const items = server.state.items.filter(item => item.kind === 'track');
  platform.transfers.fetch = serveFiles(server).fetch;
  await act(async () => services.downloads.add({ items, quality: 'original' }));
  await tap('Library', 'tab');
  await tap('Music', 'tab');
  fireEvent(await findButton(/, album/), 'longPress');
  await press('Download');
  expect(await findText('All of it is already in Downloads')).toBeOnTheScreen();
});

test('a song that has left its downloaded playlist still plays when tapped', async () => {
  const { server, platform, services } = await renderApp();
  const items = server.state.items.filter(item => item.kind === 'track');
  const playlist = { id: 'evening', name: 'Evening', itemIds: [items[0].id] };
  platform.transfers.fetch = serveFiles(server).fetch;
  await press('Downloads');
  await act(async () =>
    services.downloads.add({ items, quality: 'original', playlist }),
  );
  await press(new RegExp(`^${items[1].title},.*downloaded`));
  await waitFor(() =>
    expect(currentItemOf(services.music.state.get()).id).toBe(items[1].id),
  );
});

test('an album plays from here without waiting for a slow server', async () => {
  const { server, platform } = await openDownloadsOf(['Morning', 'Dusk']);
  await findButton(/^Dusk,.*downloaded/);
  await findButton(/^Morning,.*downloaded/);
  server.fail('slow');
  await press(/^Morning,.*downloaded/);
  await waitFor(() =>
    expect(platform.audio.describe()).toMatchObject({
      state: 'playing',
      tracks: [{ title: 'Morning' }, { title: 'Dusk' }],
    }),
  );
});
