import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { ProgressRing } from '../../src/components/ui/ProgressRing';
import { tap } from '../../test/app/gestures';
import { makeTracks, settle } from '../../test/app/listen';
import { renderApp } from '../../test/app/renderApp';

const WINDOW = Dimensions.get('window');
const LYRICS = {
  isTimed: true,
  lines: [
    { startSec: 10, text: 'Kettle on' },
    { startSec: 20, text: 'Curtains wide' },
  ],
};

function makeMusic() {
  const artist = 'The Eaves';
  const album = makeItem({ kind: 'album', title: 'Two Halves', artist });
  const shared = { artist, album: album.title, albumId: album.id };
  return [
    makeItem({ kind: 'artist', title: artist, children: [album] }),
    album,
    ...makeTracks(['Morning'], { ...shared, discNo: 1, lyrics: LYRICS }),
    ...makeTracks(['Noon'], { ...shared, discNo: 1 }),
    ...makeTracks(['Dusk'], { ...shared, discNo: 2, moods: ['Calm'] }),
  ];
}

async function openMusic(items = makeMusic()) {
  const phone = await renderApp({ server: createFakeServer({ items }) });
  const { audio } = phone.platform;
  await tap('Library', 'tab');
  await tap('Music', 'tab');

  async function held() {
    await act(settle);
    const { tracks, ...rest } = audio.describe();
    return { ...rest, titles: tracks.map(track => track.title) };
  }
  return { ...phone, audio, held };
}

async function openNowPlaying() {
  const phone = await openMusic();
  await tap(/^Two Halves/);
  await tap('Play');
  await tap(/^Now playing/);
  return phone;
}

async function openNowPlayingOf(fields) {
  const item = makeItem({ title: 'Harbour', ...fields });
  const phone = await openMusic([item]);
  await act(() => phone.services.music.play([item]));
  await tap(/^Now playing/);
  return phone;
}

const setWindow = (width, height) =>
  Dimensions.set({ window: { ...WINDOW, width, height } });

beforeEach(() => setWindow(390, 844));

test('an album lists its tracks by disc', async () => {
  await openMusic();
  await tap(/^Two Halves/);
  await screen.findByText('Dusk');
  const lines = screen.getAllByText(/^(Disc \d|Morning|Noon|Dusk)$/);
  expect(lines.map(line => line.props.children)).toEqual([
    'Disc 1',
    'Morning',
    'Noon',
    'Disc 2',
    'Dusk',
  ]);
});

test('a tap on a track plays its album from there', async () => {
  const { held } = await openMusic();
  await tap(/^Two Halves/);
  await tap(/^Noon/);
  expect(await held()).toMatchObject({ index: 1, state: 'playing' });
});

test('the track that is playing is marked in its album', async () => {
  await openMusic();
  await tap(/^Two Halves/);
  await tap(/^Noon/);
  expect(await screen.findByLabelText(/^Noon.*now playing/)).toBeOnTheScreen();
});

test('a track that is tapped outside its album plays on into it', async () => {
  const { held } = await openMusic();
  await tap('Tracks', 'tab');
  await tap(/^Noon/);
  expect(await held()).toMatchObject({
    index: 1,
    titles: ['Morning', 'Noon', 'Dusk'],
  });
});

test('a mood can be shuffled from the Library', async () => {
  const { held } = await openMusic();
  await tap('Shuffle');
  await tap('Shuffle Calm');
  expect((await held()).titles).toEqual(['Dusk']);
});

test('going to the artist puts now playing away', async () => {
  await openNowPlaying();
  await tap('More for Morning');
  await act(settle);
  await tap('Go to The Eaves');
  expect(await screen.findByText('1 album · 3 tracks')).toBeOnTheScreen();
});

test('lyrics follow the song', async () => {
  const { audio } = await openNowPlaying();
  await tap('Lyrics', 'checkbox');
  act(() => audio.playTo(21));
  expect(
    await screen.findByRole('button', { selected: true }),
  ).toHaveTextContent('Curtains wide');
});

test('a tap on a line of the lyrics goes there', async () => {
  const { held } = await openNowPlaying();
  await tap('Lyrics', 'checkbox');
  await tap('Curtains wide');
  expect((await held()).positionSec).toBe(20);
});

test('the queue is reordered without dragging', async () => {
  const { held } = await openNowPlaying();
  await tap(/^Queue/);
  await tap('Move or remove Dusk');
  await tap('Move up');
  expect((await held()).titles).toEqual(['Morning', 'Dusk', 'Noon']);
});

test('the first track of the queue is not offered a move up', async () => {
  await openNowPlaying();
  await tap(/^Queue/);
  await tap('Move or remove Morning');
  await screen.findByText('Move down');
  expect(screen.queryByText('Move up')).toBeNull();
});

test('a tablet shows the queue beside the controls', async () => {
  setWindow(1180, 820);
  await openNowPlaying();
  expect(await screen.findByText(/^2 tracks to come/)).toBeOnTheScreen();
});

test('a cleared queue comes back with Undo', async () => {
  await openNowPlaying();
  await tap('More for Morning');
  await tap('Stop and clear the queue');
  expect(screen.queryByLabelText(/^Now playing/)).toBeNull();
  await tap('Undo');
  expect(
    screen.getByLabelText('Now playing, Morning, paused'),
  ).toBeOnTheScreen();
});

test('a podcast skips by time', async () => {
  const { held } = await openNowPlayingOf({
    kind: 'podcastEpisode',
    durationSec: 900,
  });
  await tap('Forward 30 seconds');
  expect((await held()).positionSec).toBe(30);
});

test('radio shows Live and its song, with no seek bar', async () => {
  await openNowPlayingOf({ kind: 'radio', song: 'Ada - Yew' });
  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(await screen.findByText('Ada - Yew')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test("radio's disc shows no progress, whatever length its stream reports", async () => {
  const { audio } = await openNowPlayingOf({ kind: 'radio' });
  act(() =>
    audio.emit({
      type: 'progress',
      index: 0,
      positionSec: 15,
      durationSec: 30,
    }),
  );
  expect(screen.UNSAFE_getByType(ProgressRing).props.fraction).toBe(0);
});
