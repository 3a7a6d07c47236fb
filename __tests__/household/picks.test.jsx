import { act, screen } from '@testing-library/react-native';
import { makeItem, OWNER_PIN } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const ACORN = makeItem({ title: 'Acorn', ageRating: 'G', minAge: 0 });
const KITE = makeItem({ title: 'Kite' });
const STORM = makeItem({ title: 'Storm', ageRating: 'PG-13', minAge: 13 });
const OTTERS = makeItem({ title: 'Otters', kind: 'series' });

const TICKED_UNRATED = { isAllowed: true, upToAge: 0 };

async function editSam(limits) {
  const server = createFakeServer({ items: [ACORN, KITE, STORM, OTTERS] });
  const sam = Object.assign(server.state.profiles[1], { ageLimit: 6 }, limits);
  await renderApp({ server, profile: null });
  await tap('Edit profiles');
  await fill('PIN', OWNER_PIN);
  await tap('Edit Sam');
  return { server, sam };
}

async function openGrid(limits) {
  const editing = await editSam(limits);
  await tap('Movies and series');
  return editing;
}

const tile = name => screen.findByRole('checkbox', { name });
const tileNames = () =>
  screen.getAllByRole('checkbox').map(box => box.props.accessibilityLabel);

afterEach(() => jest.useRealTimers());

describe('the count', () => {
  test('follows the age limit before it is saved', async () => {
    await editSam();
    await screen.findByText('Sam will see 1 of 3 movies and 0 of 1 series.');
    await tap(/^Age limit/);
    await tap(/^Up to age 13/, 'radio');
    expect(
      await screen.findByText(/^Sam will see 2 of 3 movies/),
    ).toBeOnTheScreen();
  });

  test('follows each tick', async () => {
    await openGrid();
    await tap(/^Otters/, 'checkbox');
    expect(await screen.findByText(/and 1 of 1 series/)).toBeOnTheScreen();
  });

  test('comes by itself once the server answers again', async () => {
    const { server } = await editSam();
    server.fail(500, { only: 'POST /limits-preview' });
    await tap(/^Allow unrated/, 'switch');
    await screen.findByText(/ran into a problem/);
    server.recover();
    expect(
      await screen.findByText(
        /Sam will see 2 of 3 movies/,
        {},
        { timeout: 5000 },
      ),
    ).toBeOnTheScreen();
  });

  test('warns of a ticked title that a later rating hides', async () => {
    await editSam({ picks: { [STORM.id]: TICKED_UNRATED } });
    expect(
      await screen.findByText(
        /1 ticked title has since been rated for older viewers/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('the grid', () => {
  test('shows each rating, and ticks what the limit lets in', async () => {
    await openGrid();
    expect(await tile('Acorn, movie, G')).toBeChecked();
    expect(await tile('Kite, movie, Unrated')).not.toBeChecked();
  });

  test('saves its ticks with the profile, each with the rating that was shown', async () => {
    const { sam } = await openGrid();
    await tap(/^Acorn/, 'checkbox');
    await tap(/^Storm/, 'checkbox');
    await tap('Use these titles');
    await tap('Save profile');
    expect(sam.picks).toEqual({
      [ACORN.id]: { isAllowed: false, upToAge: 0 },
      [STORM.id]: { isAllowed: true, upToAge: 13 },
    });
  });

  test('ticks for a profile that is not saved yet', async () => {
    const { server } = await editSam();
    await tap('Save profile');
    await tap('Add profile');
    await fill('Name', 'Mia');
    await tap(/^Age limit/);
    await tap(/^Little ones/, 'radio');
    await tap('Movies and series');
    await tap(/^Kite/, 'checkbox');
    await screen.findByText(/^Mia will see 2 of 3 movies/);
    await tap('Use these titles');
    await tap('Save profile');
    expect(server.state.profiles[2].picks).toEqual({
      [KITE.id]: TICKED_UNRATED,
    });
  });

  test('saves nothing if the editor is discarded', async () => {
    const { server } = await openGrid();
    await tap(/^Kite/, 'checkbox');
    await tap('Use these titles');
    await tap('Dismiss');
    await tap('Discard changes');
    expect(server.requestsTo('PATCH /profiles/:id')).toEqual([]);
  });

  test('can be reset to the age limit', async () => {
    const { sam } = await openGrid({ picks: { [KITE.id]: TICKED_UNRATED } });
    await tap('Reset');
    await tap('Reset ticks');
    expect(await tile(/^Kite/)).not.toBeChecked();
    await tap('Use these titles');
    await tap('Save profile');
    expect(sam.picks).toEqual({});
  });

  test('lists a tick that is not saved yet under Ticked', async () => {
    await openGrid();
    await tap(/^Kite/, 'checkbox');
    await tap('Ticked', 'tab');
    expect(tileNames()).toEqual(['Acorn, movie, G', 'Kite, movie, Unrated']);
  });

  test('says when a search finds nothing', async () => {
    await openGrid();
    await fill('Search', 'zebra');
    expect(await screen.findByText('No titles match')).toBeOnTheScreen();
  });

  test('keeps its ticks through a failed load', async () => {
    const { server } = await openGrid();
    await tap(/^Kite/, 'checkbox');
    server.fail(500, { only: 'POST /limits-preview/titles' });
    await tap('Unrated', 'tab');
    server.recover();
    await tap('Retry');
    expect(await tile(/^Kite/)).toBeChecked();
  });

  test('stays open past five minutes while the owner goes on ticking', async () => {
    const waitFourMinutes = () =>
      act(async () => jest.advanceTimersByTime(4 * 60_000));
    jest.useFakeTimers({
      doNotFake: [
        'queueMicrotask',
        'nextTick',
        'setImmediate',
        'clearImmediate',
      ],
    });
    await openGrid();
    await waitFourMinutes();
    await tap(/^Kite/, 'checkbox');
    await waitFourMinutes();
    expect(await tile(/^Kite/)).toBeChecked();
  });
});

describe('a child who may see nothing', () => {
  async function openAsSam(hiddenItems) {
    const server = createFakeServer({ items: [], hiddenItems });
    server.state.profiles[1].ageLimit = 6;
    await renderApp({ server, profile: 'Sam' });
  }

  test('is told why on Home, and whom to ask', async () => {
    await openAsSam([KITE]);
    expect(
      await screen.findByText(/^There are things to play here.*Ask Robin/),
    ).toBeOnTheScreen();
  });

  test('is told why in the Library', async () => {
    await openAsSam([KITE]);
    await tap('Library', 'tab');
    expect(
      await screen.findByText(
        'There are movies here, but none has been chosen for you or rated for your age. Ask Robin to choose some.',
      ),
    ).toBeOnTheScreen();
  });

  test('is told of folders only where the server has none', async () => {
    await openAsSam([]);
    expect(
      await screen.findByText('Add folders on your server'),
    ).toBeOnTheScreen();
  });
});

test("a child's Home with nothing to recommend leads to her Library", async () => {
  const server = createFakeServer({ items: [KITE] });
  server.state.profiles[1].ageLimit = 6;
  server.route('GET /home', () => ({
    hasSources: true,
    featured: null,
    rows: [{ id: 'recent', title: 'Recently added', items: [KITE] }],
  }));
  await renderApp({ server, profile: 'Sam' });
  await tap(/^What would you like to play/);
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});
