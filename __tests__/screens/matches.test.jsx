import { screen } from '@testing-library/react-native';
import { IMDB_CREDIT } from '../../contract/wording/importProducts';
import { makeWork } from '../../dev/fake/catalogue';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { AboutPanel } from '../../src/components/settings/AboutPanel';
import DoubtfulMatchesScreen from '../../src/screens/DoubtfulMatchesScreen';
import { fill, tap } from '../../test/app/gestures';
import { renderDetail } from '../../test/app/renderDetail';
import { renderWithServices } from '../../test/app/renderWithServices';

const works = [
  {
    id: 'tt8000001',
    title: 'Orchard',
    year: 1960,
    runtimeMin: 92,
    genres: ['Western'],
    directors: ['Tom Reed'],
    cast: ['Ida Wren'],
  },
  { id: 'tt8000002', title: 'Orchard', year: 2015, genres: ['Horror'] },
].map(makeWork);

describe('Pick matches', () => {
  async function open() {
    const server = createFakeServer({
      works,
      items: [makeItem({ title: 'Orchard', durationSec: 5520 })],
    });
    await renderWithServices(<DoubtfulMatchesScreen />, { server });
    await screen.findByRole('heading', { name: 'Orchard' });
    return server;
  }

  test('shows our file beside what tells the candidates apart', async () => {
    await open();
    const name =
      /^Orchard, 1960\s· 1\sh 32\smin\s· Movie, Directed by Tom Reed, With Ida Wren$/;
    expect(screen.getByText('Orchard.mp4 · 1 h 32 min')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  test('takes one tap to settle a title', async () => {
    const server = await open();
    await tap(/2015/, 'radio');
    expect(await screen.findByText('Nothing left to pick')).toBeOnTheScreen();
    expect(server.state.items[0].genres).toEqual(['Horror']);
  });

  test('brings a title back with Undo, after "None of these"', async () => {
    await open();
    await tap(/^None of these/);
    await screen.findByText('Nothing left to pick');
    await tap('Undo');
    expect(await screen.findByText('1 title to go')).toBeOnTheScreen();
  });

  test('keeps a title whose pick was refused, and says why', async () => {
    const server = await open();
    server.fail(409, { only: 'PUT /items/:id/match', message: 'Not loaded.' });
    await tap(/2015/, 'radio');
    expect(await screen.findByText('Not loaded.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /2015/ })).toBeEnabled();
  });
});

describe("a film's edit screen", () => {
  async function findMatch(typed) {
    await renderDetail([makeItem({ title: 'Rip' })], {
      prepare: server => server.state.works.push(...works),
    });
    await tap('Edit');
    await tap('Find a match');
    await fill('Search the catalogue', typed);
  }

  test('finds a match by a pasted link, which Detail then credits', async () => {
    await findMatch('https://www.imdb.com/title/tt8000001/');
    await tap(/1960/, 'radio');
    await screen.findByRole('button', { name: 'Orchard, Change' });
    await tap('Back');
    expect(await screen.findByText(IMDB_CREDIT)).toBeOnTheScreen();
  });

  test("fills its fields with a new match's details", async () => {
    await findMatch('orch');
    await tap(/1960/, 'radio');
    expect(await screen.findByDisplayValue('Western')).toBeOnTheScreen();
  });

  test('takes the title of a new match', async () => {
    await findMatch('orch');
    await tap(/1960/, 'radio');
    expect(await screen.findByDisplayValue('Orchard')).toBeOnTheScreen();
  });

  test('removes a match', async () => {
    await findMatch('orch');
    await tap(/1960/, 'radio');
    await tap('Orchard, Change');
    await tap('Remove the match');
    expect(await screen.findByText('Find a match')).toBeOnTheScreen();
  });

  test('says what to try when a search finds nothing', async () => {
    await findMatch('zzz');
    expect(await screen.findByText(/^Try the first words/)).toBeOnTheScreen();
  });

  test('offers no match in a library without a catalogue', async () => {
    await renderDetail([makeItem({ title: 'Rip' })]);
    await tap('Edit');
    await screen.findByLabelText('Title');
    expect(screen.queryByText('IMDb match')).toBeNull();
  });
});

test('About credits IMDb while its catalogue is in use', async () => {
  await renderWithServices(<AboutPanel />, {
    server: createFakeServer({ works }),
  });
  expect(await screen.findByText(IMDB_CREDIT)).toBeOnTheScreen();
});
