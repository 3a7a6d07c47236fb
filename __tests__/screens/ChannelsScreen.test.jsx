import { act, screen } from '@testing-library/react-native';
import { addChannel, slotsPlaying } from '../../dev/fake/channels';
import { createFakeServer } from '../../dev/fakeServer';
import { fill, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { MIDWEEK_NOON, stopClockAt } from '../../test/app/stopClock';

const TWELVE_MINUTES_MS = 12 * 60_000;
let server;

function addFilms(name = 'Films') {
  const movies = server.state.items.filter(item => item.kind === 'movie');
  const slots = slotsPlaying(movies, Date.now() - TWELVE_MINUTES_MS);
  return addChannel(server.state, { name }, slots.slice(0, 3));
}

async function openChannels(options) {
  const phone = await renderApp({ server, ...options });
  await tap('Channels', 'tab');
  return phone;
}

async function editFilms() {
  await tap('More for Films');
  await tap('Edit channel');
}

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

beforeEach(() => {
  stopClockAt(MIDWEEK_NOON);
  server = createFakeServer();
});
afterEach(() => jest.useRealTimers());

test('a channel shows what is on now, how long is left, and what is next', async () => {
  addFilms();
  await openChannels();
  await expectText('Now · 1 h 40 min left');
  await expectText(/^Next at .* · The Long Orchard$/);
});

test('with no channels, one tap makes a ready-made one', async () => {
  await openChannels();
  await tap(/^Add Movie night/);
  await expectText('Channel 1');
});

test('adding a ready-made channel says where to find it', async () => {
  addFilms();
  await openChannels();
  await tap(/^Add Movie night/);
  await expectText('Movie night is on channel 2');
});

test('a viewer is offered neither Create nor a channel’s menu', async () => {
  addFilms();
  await openChannels({ profile: 'Sam' });
  await expectText('Films');
  expect(screen.queryByRole('button', { name: /^(Create|More)/ })).toBeNull();
});

test('in the guide, a tap on what is on joins it', async () => {
  addFilms();
  await openChannels();
  await tap('Guide', 'radio');
  await tap(/^Harbour Lights, .* to /);
  await expectText('Live');
});

test('in the guide, a tap on a later programme opens its Detail', async () => {
  addFilms();
  await openChannels();
  await tap('Guide', 'radio');
  await tap(/^The Long Orchard, .* to /);
  expect(
    await screen.findByRole('heading', { name: 'The Long Orchard' }),
  ).toBeOnTheScreen();
});

test('a guide of thousands of channels loads and draws only those near the screen', async () => {
  addFilms();
  server.route('GET /channels/guide', ({ query: { cursor = 0 } }) => ({
    items: [1, 2, 3, 4, 5].map(no => addFilms(`Films ${Number(cursor) + no}`)),
    total: 20_000,
    nextCursor: `${Number(cursor) + 5}`,
  }));
  await openChannels();
  await tap('Guide', 'radio');
  await expectText('Films 15');
  expect(server.state.channels.length).toBeLessThan(50);
});

test("a screen reader gets each channel's programmes as a list", async () => {
  addFilms();
  const { platform } = await openChannels();
  await act(async () => platform.screenReader.set(true));
  await tap('Guide', 'radio');
  await tap('Films, Harbour Lights');
  expect(
    screen.getByRole('button', { name: /^Winter Post, .* to / }),
  ).toBeOnTheScreen();
});

test('a programme that cannot play still leaves channel up', async () => {
  addFilms();
  addFilms('More films');
  await openChannels();
  server.fail(422, { only: 'POST /playback/:id' });
  await tap(/^Films, Channel 1/);
  await expectText("This video can't play");
  server.recover();
  await tap('Channel up, More films');
  await expectText('2 · More films');
});

test('the editor counts what matches as the rules change', async () => {
  await openChannels();
  await expectText('No channels yet');
  await tap('Create channel');
  await tap('Genres, Any');
  await tap('Add genres');
  await tap('Drama', 'checkbox');
  await tap('Done');
  await expectText('2 items · 3 h 44 min');
});

test('a renamed channel shows its new name in the list', async () => {
  addFilms();
  await openChannels();
  await editFilms();
  await fill('Name', 'Matinee');
  await tap('Save');
  await expectText('Matinee');
});

test('a new name keeps the rules that another phone changed meanwhile', async () => {
  const channel = addFilms();
  await openChannels();
  await editFilms();
  await fill('Name', 'Matinee');
  channel.rules = { ...channel.rules, genres: ['Family'] };
  await tap('Save');
  expect(channel).toMatchObject({
    name: 'Matinee',
    rules: { genres: ['Family'] },
  });
});

test('saving a new channel says where to find it', async () => {
  addFilms();
  await openChannels();
  await tap(/^Create/);
  await fill('Name', 'Matinee');
  await tap('Save');
  await expectText('Matinee is on channel 2');
});

test('deleting a channel asks once, even with unsaved edits', async () => {
  addFilms();
  await openChannels();
  await editFilms();
  await fill('Name', 'Matinee');
  await tap('Delete channel');
  await tap('Delete');
  await expectText('No channels yet');
});

test('in the guide, short programmes that share a cell are picked from a list', async () => {
  const channel = addFilms();
  const songs = server.state.items.filter(item => item.kind === 'track');
  channel.slots = [
    channel.slots[0],
    ...slotsPlaying(songs, Date.parse(channel.slots[0].end)).slice(0, 2),
  ];
  await openChannels();
  await tap('Guide', 'radio');
  await tap(/, and 1 more, /);
  await expectText(songs[1].title);
});

test('a schedule that has run out is not taken for a silent channel', async () => {
  const channel = addFilms();
  const items = [
    { ...channel, slots: slotsPlaying([channel.slots[0].item], 0) },
  ];
  server.route('GET /channels', () => ({ items, total: 1 }));
  await openChannels();
  await expectText('Waiting for the schedule.');
});

test('music on a channel has no buttons for a picture', async () => {
  addFilms();
  server.route('POST /playback/:id', () => ({ url: 'song.mp3', width: null }));
  await openChannels();
  await tap(/^Films, Channel 1/);
  await screen.findByTestId('video');
  expect(screen.queryByRole('button', { name: 'Fill screen' })).toBeNull();
});
