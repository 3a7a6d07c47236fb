import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { seedState } from '../../dev/fake/seed';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { renderDetail } from '../../test/app/renderDetail';

const LONG_AGO = '2020-05-01T20:00:00.000Z';

const { items } = seedState();
const [film] = items;
const series = items.find(item => item.kind === 'series');
const episodes = items.filter(item => item.kind === 'episode');

function addProgress({ state }, item, positionSec) {
  state.progress.push({
    profileId: state.profiles[0].id,
    itemId: item.id,
    positionSec,
    finished: positionSec === item.durationSec,
    watchedAt: positionSec === item.durationSec ? LONG_AGO : null,
    updatedAt: LONG_AGO,
  });
}

const openFilmUnderWay = () =>
  renderDetail([film], { prepare: server => addProgress(server, film, 600) });

const openHalfWatchedSeries = () =>
  renderDetail([series, ...episodes], {
    prepare(server) {
      addProgress(server, episodes[0], episodes[0].durationSec);
      addProgress(server, episodes[1], 600);
    },
  });

const findButton = name => screen.findByRole('button', { name });
const tapWatched = () => tap('Watched', 'checkbox');

async function markSeriesWatched() {
  await tapWatched();
  await tap('Mark all as watched');
  await screen.findByText('Marked as watched');
}

async function goOffline({ server, services }) {
  server.fail('unreachable');
  await act(() => services.transport.confirm());
}

describe('Watched, tapped by mistake', () => {
  test('is taken back by Undo, with the resume point', async () => {
    await openFilmUnderWay();
    await tapWatched();
    await findButton('Play');
    await tap('Undo');
    expect(await findButton(/^Resume/)).toBeOnTheScreen();
  });

  test('is taken back by a second tap', async () => {
    await openFilmUnderWay();
    await tapWatched();
    await findButton('Play');
    await tapWatched();
    expect(await findButton(/^Resume/)).toBeOnTheScreen();
  });

  test('leaves only the toast of the second tap', async () => {
    await openFilmUnderWay();
    await tapWatched();
    await tapWatched();
    expect(screen.getByRole('alert')).toHaveTextContent('Marked as unwatched');
  });

  test('is taken back by a second tap offline too', async () => {
    const phone = await openFilmUnderWay();
    await findButton(/^Resume/);
    await goOffline(phone);
    const box = () => screen.getByRole('checkbox', { name: 'Watched' });
    await tapWatched();
    expect(box()).toBeChecked();
    await tapWatched();
    expect(box()).not.toBeChecked();
  });

  test('on a series, offers the way back at the second tap', async () => {
    const { server } = await openHalfWatchedSeries();
    const before = [...server.state.progress];
    await markSeriesWatched();
    await tapWatched();
    await tap('Go back to where I was');
    expect(server.state.progress).toMatchObject(before);
  });

  test('leaves no toast over the next sheet', async () => {
    await openHalfWatchedSeries();
    await markSeriesWatched();
    await tapWatched();
    expect(
      screen.queryByText('Marked as watched', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('on a series, still lets every episode be unmarked', async () => {
    const { server } = await openHalfWatchedSeries();
    await markSeriesWatched();
    await tapWatched();
    await tap('Mark all as unwatched');
    expect(server.state.progress.filter(row => row.watchedAt)).toEqual([]);
  });
});

describe('on Home', () => {
  async function openHome(prepare) {
    const phone = await renderApp();
    await prepare(phone, phone.server.state.items[0]);
    await act(() => phone.services.views.invalidate());
    return phone;
  }

  const startFilm = ({ server }, item) => addProgress(server, item, 4200);

  const filmIn = async row =>
    within(await screen.findByLabelText(row)).findByRole('button', {
      name: /^Harbour Lights/,
    });

  test('Undo of Remove from Continue watching reports no viewing', async () => {
    const { server } = await openHome(startFilm);
    fireEvent(await filmIn('Continue watching'), 'longPress');
    await tap('Remove from Continue watching');
    await tap('Undo');
    await filmIn('Continue watching');
    expect(server.requestsTo('PUT /progress')).toEqual([]);
  });

  test('a film that is finished offline leaves Continue watching', async () => {
    const phone = await openHome(startFilm);
    const { id, durationSec } = phone.server.state.items[0];
    await filmIn('Continue watching');
    await goOffline(phone);
    await act(() =>
      phone.services.progress.report({ itemId: id, positionSec: durationSec }),
    );
    expect(screen.queryByLabelText('Continue watching')).toBeNull();
  });

  test('Undo of Remove from Favorites gives the favorite its old date', async () => {
    const { server } = await openHome(({ services }, { id }) =>
      services.client.put(`favorites/${id}`, {
        body: { createdAt: LONG_AGO },
      }),
    );
    fireEvent(await filmIn('Favorites'), 'longPress');
    await tap('Remove from Favorites');
    await tap('Undo');
    await waitFor(() =>
      expect(server.requestsTo('PUT /favorites/:id')[1].body).toEqual({
        createdAt: LONG_AGO,
      }),
    );
  });
});
