import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { renderDetail } from '../../test/app/renderDetail';

const makeMovie = fields =>
  makeItem({ title: 'Oars', year: 1994, durationSec: 6720, ...fields });

function makeSeries(...episodeCounts) {
  const series = makeItem({ kind: 'series', title: 'Quay' });
  const episodes = episodeCounts.flatMap((length, index) =>
    Array.from({ length }, (_, place) =>
      makeItem({
        kind: 'episode',
        title: `Part ${index + 1}.${place + 1}`,
        seriesId: series.id,
        seriesTitle: series.title,
        season: index + 1,
        episode: place + 1,
        durationSec: 1500,
      }),
    ),
  );
  return [series, ...episodes];
}

const playedTo = (item, positionSec) => ({
  prepare({ state }) {
    const finished = positionSec === item.durationSec;
    state.progress.push({
      profileId: state.profiles[0].id,
      itemId: item.id,
      positionSec,
      finished,
    });
  },
});

const heading = name => screen.findByRole('heading', { name });

test('a movie shows its facts in one line', async () => {
  await renderDetail([makeMovie({ ageRating: 'PG', hdr: true })]);
  expect(
    await screen.findByText('1994 · 1 h 52 min · PG · HDR'),
  ).toBeOnTheScreen();
});

test("a movie's score is among its facts", async () => {
  await renderDetail([makeMovie({ score: 7.462 })]);
  expect(
    await screen.findByText('1994 · 1 h 52 min · 7.5/10'),
  ).toBeOnTheScreen();
});

test('a movie names its director above the cast', async () => {
  await renderDetail([
    makeMovie({ people: [{ name: 'Maren Holloway', role: 'director' }] }),
  ]);
  expect(await screen.findByText('Director: Maren Holloway')).toBeOnTheScreen();
});

test('a movie names its first three studios', async () => {
  await renderDetail([
    makeMovie({ studios: ['Skerry', 'Quay', 'Heron', 'Eaves'] }),
  ]);
  expect(
    await screen.findByText('Studios: Skerry, Quay, Heron'),
  ).toBeOnTheScreen();
});

test('opening a movie has the server get it ready', async () => {
  const { server } = await renderDetail([makeMovie()]);
  await waitFor(() =>
    expect(server.requestsTo('POST /playback/:id/prepare')).toHaveLength(1),
  );
});

test('a movie that was begun offers to resume', async () => {
  const movie = makeMovie();
  const { onPlay } = await renderDetail([movie], playedTo(movie, 1200));
  await tap('Resume from 20:00');
  expect(onPlay).toHaveBeenCalledWith({ itemId: movie.id, stillUrl: null });
});

test('Start over plays from the beginning', async () => {
  const movie = makeMovie();
  const { onPlay } = await renderDetail([movie], playedTo(movie, 1200));
  await tap('Start over');
  expect(onPlay).toHaveBeenCalledWith(expect.objectContaining({ startSec: 0 }));
});

test('a tap on a version plays that one', async () => {
  const versions = ['Theatrical', 'Extended'].map(label => ({
    id: label,
    label,
    sizeBytes: 1e9,
  }));
  const { onPlay } = await renderDetail([makeMovie({ versions })]);
  await tap('Extended');
  expect(onPlay).toHaveBeenCalledWith(
    expect.objectContaining({ versionId: 'Extended' }),
  );
});

test('a favorite shows before the server has answered', async () => {
  const { server } = await renderDetail([makeMovie()]);
  const favorite = await screen.findByRole('checkbox', { name: 'Favorite' });
  server.fail('slow');
  fireEvent.press(favorite);
  expect(favorite).toBeChecked();
  await act(async () => server.recover());
});

test('a description that is cut off opens with More', async () => {
  await renderDetail([makeMovie({ description: 'A long story.' })]);
  const [whole, shown] = await screen.findAllByText('A long story.', {
    includeHiddenElements: true,
  });
  fireEvent(whole, 'layout', { nativeEvent: { layout: { height: 110 } } });
  fireEvent(shown, 'layout', { nativeEvent: { layout: { height: 66 } } });
  await tap('More');
  expect(shown).not.toHaveProp('numberOfLines');
});

test('a genre opens the Library at that genre', async () => {
  await renderApp();
  await tap('The Long Orchard, movie');
  await tap('Comedy');
  expect(
    await screen.findByRole('button', { name: 'Remove Comedy' }),
  ).toBeOnTheScreen();
});

test("a podcast's genre opens the shows, whichever shelf was in view", async () => {
  const show = makeItem({ kind: 'podcast', title: 'Halves', genres: ['Folk'] });
  const { services } = await renderApp({
    server: createFakeServer({ items: [{ ...show, children: [] }] }),
  });
  services.profileValues.set('podcastShelf', 'podcastEpisode');
  await tap('Halves, podcast');
  await tap('Folk');
  expect(await screen.findByRole('tab', { name: 'Shows' })).toBeSelected();
});

test('More like this leads to a similar movie', async () => {
  const genres = ['Western'];
  await renderDetail([
    makeMovie({ genres }),
    makeMovie({ title: 'Spurs', genres }),
  ]);
  await tap('Spurs, movie');
  expect(await heading('Spurs')).toBeOnTheScreen();
});

test("the cast leads to a person's other work", async () => {
  const people = [{ name: 'Ines Vale', role: 'actor', character: 'The cox' }];
  await renderDetail([
    makeMovie({ people }),
    makeMovie({ title: 'Spurs', people }),
  ]);
  await tap('Ines Vale, person, The cox');
  expect(await screen.findByText('2 titles in your library')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Spurs, movie' }),
  ).toBeOnTheScreen();
});

test('a series opens on the season of the episode to play next', async () => {
  const items = makeSeries(1, 2);
  await renderDetail(items, playedTo(items[1], 1500));
  expect(
    await screen.findByRole('button', { name: 'Play S2 E1' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Season 2' })).toBeSelected();
});

test('a tap on an episode of another season plays it', async () => {
  const items = makeSeries(1, 2);
  const { onPlay } = await renderDetail(items);
  await tap('Season 2', 'tab');
  await tap(/^Part 2.2/);
  expect(onPlay).toHaveBeenCalledWith(
    expect.objectContaining({ itemId: items[3].id }),
  );
});

test('a series of 1,000 episodes draws only a few of them', async () => {
  await renderDetail(makeSeries(1000));
  await tap('Season 1 · 951–1000', 'tab');
  expect(screen.getByText('Part 1.951')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Part /).length).toBeLessThan(50);
});

test('marking a whole series asks first', async () => {
  const { server } = await renderDetail(makeSeries(2));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Watched' }));
  await heading('Mark every episode as watched?');
  expect(server.requestsTo('PUT /watched/:id')).toHaveLength(0);
  await tap('Mark all as watched');
  await waitFor(() =>
    expect(server.requestsTo('PUT /watched/:id')).toHaveLength(1),
  );
});

test('an episode leads to its series', async () => {
  await renderDetail(makeSeries(1).reverse());
  await tap('Go to Quay');
  expect(await heading('Quay')).toBeOnTheScreen();
});

test('Retry loads an item that failed', async () => {
  const prepare = server => server.fail(500, { only: 'GET /items/:id' });
  const { server } = await renderDetail([makeMovie()], { prepare });
  await screen.findByRole('button', { name: 'Retry' });
  server.recover();
  await tap('Retry');
  expect(await heading('Oars')).toBeOnTheScreen();
});

test('an item that has left the library can no longer be played', async () => {
  const { server, services } = await renderDetail([makeMovie()]);
  await heading('Oars');
  server.state.items = [];
  await act(() => services.views.invalidate());
  expect(screen.getByText(/no longer in the library/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('only the owner is offered Edit', async () => {
  await renderDetail([makeMovie()], { profile: 'Sam' });
  await heading('Oars');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
