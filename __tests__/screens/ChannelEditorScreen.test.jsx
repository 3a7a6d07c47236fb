import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { addChannel, slotsPlaying } from '../../dev/fake/channels';
import { createFakeServer } from '../../dev/fakeServer';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { MIDWEEK_NOON, stopClockAt } from '../../test/app/stopClock';

let server;

const itemCalled = title =>
  server.state.items.find(item => item.title === title);
const sam = () => server.state.profiles.find(({ name }) => name === 'Sam');
const lastBodyTo = route => server.requestsTo(route).at(-1)?.body;

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

async function openChannels() {
  await renderApp({ server });
  await tap('Channels', 'tab');
}

async function startChannel() {
  await openChannels();
  await expectText('No channels yet');
  await tap('Create channel');
  await fill('Name', 'Porch TV');
}

function addPorchTv(fields) {
  const slots = slotsPlaying([itemCalled('Winter Post')], Date.now());
  return addChannel(
    server.state,
    { name: 'Porch TV', ...fields },
    slots.slice(0, 3),
  );
}

async function openEditor() {
  await openChannels();
  await tap('More for Porch TV');
  await tap('Edit channel');
}

function editChannel(fields) {
  addPorchTv(fields);
  return openEditor();
}

async function tick(name) {
  await tap(name, 'checkbox');
  await tap('Done');
}

async function untilSaved() {
  await expectText(/ is (on channel \d+|parked)$/);
  return server.state.channels.at(-1);
}

async function save() {
  await tap('Save');
  return untilSaved();
}

async function chooseSeriesAndMovies() {
  await startChannel();
  await tap(/^Play from/);
  await tap('Add series');
  await tick(/^Signal Hill/);
  await tap(/^Media kinds/);
  await tap('Movies');
}

beforeEach(() => {
  stopClockAt(MIDWEEK_NOON);
  server = createFakeServer();
});
afterEach(() => jest.useRealTimers());

test('a series and then Movies is one tap from playing both', async () => {
  await chooseSeriesAndMovies();
  await expectText('Signal Hill plus movies?');
  await tap('Play both');
  await expectText(/^6 items/);
});

test('saving a series and Movies asks, and then saves both', async () => {
  await chooseSeriesAndMovies();
  await tap('Save');
  await tap('Play both');
  expect(await untilSaved()).toMatchObject({
    rules: { kinds: ['movie'], seriesIds: [] },
    also: [{ seriesIds: [itemCalled('Signal Hill').id] }],
  });
});

test('unticking the only genre to leave out leaves nothing out', async () => {
  await editChannel({ without: [{ genres: ['Drama'] }] });
  await tap('Leave out, Drama');
  await tap('Leave out genres');
  await tick('Drama');
  expect((await save()).without).toEqual([]);
});

test('a channel can play only what a profile has not yet seen', async () => {
  await startChannel();
  await tap('More rules');
  await tap(/^Not yet seen by/);
  await tick('Sam');
  await screen.findByRole('button', { name: 'Not yet seen by, Sam' });
  expect((await save()).rules.unseenBy).toEqual([sam().id]);
});

test("a household's profiles are listed with no search field", async () => {
  await startChannel();
  await tap('More rules');
  await tap(/^Seen by/);
  await screen.findByRole('checkbox', { name: 'Sam' });
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a hand-picked item moves up from its menu', async () => {
  const itemIds = ['Harbour Lights', 'Winter Post'].map(
    title => itemCalled(title).id,
  );
  await editChannel({ rules: { itemIds } });
  await tap(/^Play from/);
  await tap('Winter Post, 2 of 2');
  await tap('Move up');
  expect((await save()).rules.itemIds).toEqual([itemIds[1], itemIds[0]]);
});

test('a series in order starts from a chosen episode, two in a row', async () => {
  const { id } = itemCalled('Signal Hill');
  await editChannel({ rules: { seriesIds: [id] }, order: 'sequential' });
  await tap('Signal Hill, One at a time');
  await tap(/^Start from/);
  await tap(/^Low Tide/, 'radio');
  await tap('Two in a row', 'switch');
  expect((await save()).series).toEqual([
    { id, startWithId: itemCalled('Low Tide').id, inARow: 2 },
  ]);
});

test('a shuffled series offers no episode to start from', async () => {
  await editChannel({ rules: { seriesIds: [itemCalled('Signal Hill').id] } });
  await tap('Signal Hill, One at a time');
  await screen.findByRole('switch', { name: 'Two in a row' });
  expect(screen.queryByRole('button', { name: /^Start from/ })).toBeNull();
});

test('a channel that is hidden from a child says why, and one tap mends it', async () => {
  sam().ageLimit = 10;
  itemCalled('Harbour Lights').minAge = 17;
  itemCalled('Winter Post').minAge = 0;
  await editChannel({ rules: { genres: ['Drama'] } });
  await expectText('Hidden from Sam, because of Harbour Lights');
  await tap('Keep it to age 10');
  await expectText(/^1 item/);
  expect(screen.queryByText(/^Hidden from/)).toBeNull();
});

test('an age limit that would leave nothing to play is not offered', async () => {
  sam().ageLimit = 10;
  const film = Object.assign(itemCalled('Harbour Lights'), { minAge: 17 });
  await editChannel({ rules: { itemIds: [film.id] } });
  await expectText('Hidden from Sam, because of Harbour Lights');
  expect(screen.queryByRole('button', { name: /^Keep it/ })).toBeNull();
});

test('items that could never play are counted', async () => {
  server.route('POST /channels/preview', () => ({
    itemCount: 3,
    durationSec: 600,
    slots: [],
    blocks: [],
    hiddenFrom: [],
    tooLongCount: 2,
  }));
  await startChannel();
  await expectText('2 items are too long to ever play');
});

test('a taken number is refused with the reason, and the form keeps its values', async () => {
  addChannel(server.state, { name: 'Films', number: 7 }, []);
  await editChannel();
  await tap(/^Number and parking/);
  await fill('Number', '7');
  await tap('Save');
  await expectText('Channel 7 is Films. Choose another number.');
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('7');
});

test('parking a channel sends that change alone', async () => {
  const blocks = [{ days: [6], from: '07:00', to: '11:00' }];
  await editChannel({ blocks, timeZone: 'Europe/London', maxAge: 12 });
  await tap(/^Number and parking/);
  await tap('Parked', 'switch');
  await save();
  expect(lastBodyTo('PATCH /channels/:id')).toEqual({
    isParked: true,
    seed: expect.any(Number),
  });
});

test('a channel whose time zone this phone does not know can still be edited', async () => {
  addPorchTv().timeZone = 'Europe/Newly_Named';
  await openEditor();
  await fill('Name', 'Matinee');
  expect((await save()).name).toBe('Matinee');
});

test('a channel that plays only its blocks shows no rules of its own', async () => {
  const blocks = [{ days: [6], from: '07:00', to: '11:00' }];
  await editChannel({ blocks, playsOnlyBlocks: true, timeZone: 'UTC' });
  await screen.findByRole('button', { name: /^Times and bumpers/ });
  expect(screen.queryByRole('button', { name: /^Play from/ })).toBeNull();
});

test('a new symbol in the same colour is saved as a whole logo', async () => {
  await editChannel({ logo: { symbol: 'ghost', color: 'teal' } });
  await tap('Change logo');
  await tap('Popcorn', 'radio');
  await tap('Done');
  expect((await save()).logo).toEqual({ symbol: 'popcorn', color: 'teal' });
});

test('an edit is previewed as that channel, with the seed that Save sends', async () => {
  await editChannel({ rules: { kinds: ['movie'] } });
  await expectText(/^3 items/);
  const { id } = await save();
  expect(lastBodyTo('POST /channels/preview')).toMatchObject({
    channelId: id,
    seed: lastBodyTo('PATCH /channels/:id').seed,
  });
});

test('further letters of a new name keep the preview that there is', async () => {
  await editChannel({ rules: { kinds: ['movie'] } });
  await fill('Name', 'Porch');
  await waitFor(() =>
    expect(lastBodyTo('POST /channels/preview')?.name).toBe('Porch'),
  );
  await expectText(/^3 items/);
  await fill('Name', 'Porch films');
  expect(screen.getByText(/^3 items/)).toBeOnTheScreen();
});

test("Android's Back closes only the innermost sheet, and keeps its ticks", async () => {
  await editChannel({ rules: { kinds: ['movie'] } });
  await tap('Also play');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await tap('Add series');
  await tap(/^Signal Hill/, 'checkbox');
  const [, pressBack] = listen.mock.lastCall;
  await act(async () => pressBack());
  expect(
    await screen.findByRole('button', { name: 'Remove Signal Hill' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Also play' })).toBeOnTheScreen();
});

test('leaving with a typed name asks first', async () => {
  await startChannel();
  await tap('Back');
  await expectText('Discard your changes?');
});
