import { screen } from '@testing-library/react-native';
import { IMDB_CREDIT } from '../../contract/wording/importProducts';
import { makeSource } from '../../dev/fake/sources';
import { fill, tap } from '../../test/app/gestures';
import { HAS_RUN, openMovingIn, plexImport } from '../../test/app/importing';

const PLEX = { product: 'plex', path: '/apps/plex' };
const JELLYFIN = { product: 'jellyfin', path: '/apps/jellyfin' };

const button = name => screen.queryByRole('button', { name });

async function lookIn(path) {
  await fill('Folder on the server', path);
  await tap('Look in this folder');
}

test('a server in its usual place is read with one tap', async () => {
  const { server } = await openMovingIn({
    dataFolders: [{ ...PLEX, isUsual: true }],
  });
  await tap('Plex, /apps/plex');
  await screen.findByRole('heading', { name: 'Reading' });
  expect(server.state.imports).toMatchObject([PLEX]);
});

test('a usual place that cannot be entered says why', async () => {
  const problem = 'Can\'t open "/apps/plex". Porchlight may not read it.';
  await openMovingIn({ dataFolders: [{ ...PLEX, isUsual: true, problem }] });
  expect(await screen.findByText(problem)).toBeOnTheScreen();
  expect(button(/^Plex/)).toBeNull();
});

test('a folder above several servers offers each', async () => {
  const { server } = await openMovingIn({ dataFolders: [PLEX, JELLYFIN] });
  await tap('Choose a data folder');
  await lookIn('/apps');
  await tap('Jellyfin, /apps/jellyfin');
  expect(server.state.imports).toMatchObject([JELLYFIN]);
});

test('a folder with no library stays in its field, with the cause', async () => {
  await openMovingIn();
  await tap('Choose a data folder');
  await lookIn('/media');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Found no data/);
  expect(screen.getByDisplayValue('/media')).toBeOnTheScreen();
});

test('a folder that was imported is listed once, with its state', async () => {
  await openMovingIn({
    dataFolders: [{ ...PLEX, isUsual: true }],
    imports: [plexImport(HAS_RUN)],
  });
  expect(button(/^Plex/)).toHaveAccessibleName('Plex, Imported');
});

test("the catalogue's steps credit IMDb, and end in choosing its folder", async () => {
  const catalogue = { product: 'imdb', path: '/backup' };
  const { server } = await openMovingIn({ dataFolders: [catalogue] });
  await tap('How to add the catalogue');
  expect(screen.getByText(IMDB_CREDIT)).toBeOnTheScreen();
  await tap('Choose the folder');
  await lookIn('/backup');
  expect(server.state.imports).toMatchObject([catalogue]);
});

test('the steps for NFO files end in a scan', async () => {
  const source = makeSource({ path: '/media/Movies' });
  await openMovingIn({ sources: [source] });
  await tap('How to add NFO files');
  await tap('Scan now');
  expect(source.scan.isIndexing).toBe(true);
});

test('away from home, the screen says why no folder can be chosen', async () => {
  const { leaveHome } = await openMovingIn();
  await leaveHome();
  expect(screen.getByText('This phone is away from home')).toBeOnTheScreen();
  expect(button('Choose a data folder')).toBeNull();
});
