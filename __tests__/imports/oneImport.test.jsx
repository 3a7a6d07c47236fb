import { screen, waitFor } from '@testing-library/react-native';
import { makeWork } from '../../dev/fake/catalogue';
import { makeImport } from '../../dev/fake/imports';
import { refuse } from '../../dev/fake/refuse';
import { fill, tap } from '../../test/app/gestures';
import {
  HAS_RUN,
  NEXT_REFRESH,
  openImport,
  plexImport,
} from '../../test/app/importing';

const UNDER_WAY = {
  state: 'importing',
  startedAt: HAS_RUN.startedAt,
  progress: { step: 'pictures', fraction: 0.4 },
};

const button = name => screen.queryByRole('button', { name });
const untilHeading = name =>
  screen.findByRole('heading', { name }, NEXT_REFRESH);

const profileNamesOf = ({ found, server }) =>
  found.accounts.map(
    ({ profileId }) =>
      server.state.profiles.find(({ id }) => id === profileId)?.name,
  );

test('the preview follows the reading by itself, with its counts by kind', async () => {
  const { found } = await openImport(makeImport({ state: 'reading' }));
  Object.assign(found, plexImport({ id: found.id }));
  await untilHeading('Ready to import');
  expect(screen.getByText('146 of 148')).toBeOnTheScreen();
  expect(screen.getByText('212 watched · 3 in progress')).toBeOnTheScreen();
});

test('what did not match is listed a page at a time, with the reason', async () => {
  const misses = Array.from({ length: 61 }, (_, index) => ({
    title: `Film ${index + 1}`,
    reason: index < 60 ? 'noFile' : 'severalFiles',
  }));
  await openImport(plexImport({ misses }));
  await tap(/^Not matched/);
  expect(screen.queryByText('Film 61')).toBeNull();
  await tap('Show more');
  expect(screen.getByText(/^Several of your files/)).toBeOnTheScreen();
});

test('an account goes to the profile of its name, or else to a new one', async () => {
  const phone = await openImport(plexImport());
  await tap('Import');
  expect(profileNamesOf(phone)).toEqual(['Robin', 'mia_2019']);
});

test('an account can go to another profile, or be left out', async () => {
  const phone = await openImport(plexImport());
  await tap('robin, Robin');
  await tap('Sam', 'radio');
  await tap('mia_2019, New profile');
  await tap('Left out', 'radio');
  await tap('Import');
  expect(profileNamesOf(phone)).toEqual(['Sam', undefined]);
});

test('the owner is told of a new profile that would have no age limit', async () => {
  await openImport(plexImport());
  expect(
    screen.getByText('This adds 1 profile with no age limit.'),
  ).toBeOnTheScreen();
});

test("a child's new profile has its name and age limit from the start", async () => {
  const { server } = await openImport(plexImport());
  await tap('Named mia_2019, No limit');
  await fill('Name', 'Mia');
  await tap('Age limit, No limit');
  await tap(/^Up to age 7/, 'radio');
  await tap('Done');
  await tap('Import');
  expect(server.state.profiles.at(-1)).toMatchObject({
    name: 'Mia',
    ageLimit: 7,
  });
});

test('a second run does not add the new profile again', async () => {
  const { found, server } = await openImport(plexImport());
  await tap('robin, Robin');
  await tap('New profile', 'radio');
  await tap('Import');
  Object.assign(found, { state: 'done', doneAt: found.startedAt });
  await untilHeading('Imported');
  await tap('Import again');
  expect(found.state).toBe('importing');
  expect(server.state.profiles).toHaveLength(4);
});

test('a refused run keeps the choices, and says why', async () => {
  const { server } = await openImport(plexImport());
  await tap('robin, Robin');
  await tap('Sam', 'radio');
  server.fail(409, { only: 'POST /imports/:id/run', message: 'Not now.' });
  await tap('Import');
  expect(await screen.findByRole('alert')).toHaveTextContent('Not now.');
  expect(button('robin, Sam')).toBeOnTheScreen();
});

test('"Repeat every day" applies at once', async () => {
  const { found } = await openImport(plexImport(HAS_RUN));
  await tap('Repeat every day', 'switch');
  expect(found.repeatsDaily).toBe(true);
});

test('a run shows how far its step is', async () => {
  await openImport(plexImport(UNDER_WAY));
  expect(
    screen.getByRole('progressbar', { name: 'Importing' }),
  ).toHaveAccessibilityValue({ now: 40 });
});

test('Home shows what a run brought, when it ends after the owner has left', async () => {
  const { found, server } = await openImport(plexImport(UNDER_WAY));
  await tap('Back');
  await tap('Home', 'tab');
  server.state.items[0].title = 'Harbour Lights Restored';
  Object.assign(found, HAS_RUN);
  expect(
    await screen.findAllByText('Harbour Lights Restored', {}, NEXT_REFRESH),
  ).not.toEqual([]);
});

test("the catalogue's import leads to the matches that are in doubt", async () => {
  await openImport(makeImport({ product: 'imdb', ...HAS_RUN }), {
    works: [makeWork({ id: 'tt0000001', title: 'Winter Post' })],
  });
  await tap('Pick matches, 1');
  expect(await untilHeading('Pick matches')).toBeOnTheScreen();
});

test('a folder that could not be read gives the cause, and can be read again', async () => {
  const problem = "Plex's database is damaged.";
  const { found } = await openImport(makeImport({ state: 'failed', problem }));
  expect(screen.getByText(problem)).toBeOnTheScreen();
  await tap('Read the folder again');
  expect(found.state).toBe('reading');
});

test('taking back asks first, and names what goes and what stays', async () => {
  const { server } = await openImport(plexImport(HAS_RUN));
  await tap('Take this import back');
  expect(screen.getByText(/This removes .* Profiles stay/)).toBeOnTheScreen();
  expect(server.state.imports).toHaveLength(1);
  await tap('Take back');
  await screen.findByText('Plex import taken back');
  expect(button(/^Plex/)).toBeNull();
});

test('taking back that outlasts its call is followed to its end, as no failure', async () => {
  const { found, server } = await openImport(plexImport(HAS_RUN));
  server.route('DELETE /imports/:id', 'owner', () => {
    const progress = { step: 'takingBack', fraction: null };
    Object.assign(found, { state: 'importing', progress });
    refuse(504, 'The proxy gave up.');
  });
  await tap('Take this import back');
  await tap('Take back');
  await untilHeading('Taking back');
  expect(screen.queryByText('The proxy gave up.')).toBeNull();
  server.state.imports.pop();
  await untilHeading('This import has been taken back');
});

test('taking back that is refused says why, and leaves the import', async () => {
  const { server } = await openImport(plexImport(HAS_RUN));
  server.fail(409, { only: 'DELETE /imports/:id', message: 'Not now.' });
  await tap('Take this import back');
  await tap('Take back');
  await screen.findByText('Not now.');
  expect(button('Import again')).toBeOnTheScreen();
});

test('a preview is cancelled without a question', async () => {
  const { server } = await openImport(plexImport());
  await tap('Cancel this import');
  await waitFor(() => expect(server.state.imports).toEqual([]));
});
