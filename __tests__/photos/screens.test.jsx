import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { openFromMenu, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const photo = (title, takenAt, folder = 'Sea') =>
  makeItem({
    kind: 'photo',
    title,
    takenAt,
    year: Number(takenAt.slice(0, 4)),
    folder,
    file: `${folder}/${title}.jpg`,
    artworkUrl: `artwork/${title}`,
    cameraMeta: { make: 'Halden', model: 'Pocket 7' },
  });

const PHOTOS = [
  photo('Beach fire', '2019-06-30T23:40:00'),
  photo('Beach picnic', '2019-06-29T13:00:00'),
  photo('Blossom', '2018-05-02T09:00:00', 'Garden'),
];

const start = (items = PHOTOS) =>
  renderApp({ server: createFakeServer({ items }) });

async function openSegment(name, items) {
  const app = await start(items);
  await tap('Library', 'tab');
  await tap(name, 'tab');
  return app;
}

const expectHeading = async name =>
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

function settlePicture(name, outcome) {
  const copies = within(screen.getByRole('img', { name })).UNSAFE_getAllByType(
    Image,
  );
  fireEvent(copies.at(-1), outcome);
}

afterEach(() => jest.useRealTimers());

test('the timeline has a heading for each day', async () => {
  await openSegment('Photos');
  await expectHeading('30 Jun 2019 · Sunday');
  await expectHeading('2 May 2018 · Wednesday');
});

test('a timeline of 2,000 photos mounts only those near the screen', async () => {
  const photos = Array.from({ length: 2000 }, (_, number) =>
    photo(`Shot ${number}`, '2019-06-30T12:00:00'),
  );
  await openSegment('Photos', photos);
  const tiles = await screen.findAllByLabelText(/, photo$/);
  expect(tiles.length).toBeLessThan(100);
});

test('a library with no photos says so', async () => {
  await openSegment('Photos', [makeItem({ title: 'Heron' })]);
  await expectHeading('No photos yet');
});

test('the viewer pages through an album alone, from its first photo', async () => {
  await openSegment('Photos');
  await tap('Albums', 'tab');
  await tap('Sea, album, June 2019, 2 photos');
  await tap('Beach picnic, photo');
  await tap('Next');
  await expectText('2 of 2');
  await expectHeading('30 Jun 2019');
});

test('All photos can be narrowed to a year', async () => {
  await openSegment('Photos');
  await tap('All photos', 'tab');
  await tap('Filter');
  await tap(/^Year/);
  await tap('2018');
  await tap('Done');
  await expectText('1 photo');
});

test('a photo in All photos pages on in the order that was chosen', async () => {
  await openSegment('Photos', [...PHOTOS].reverse());
  await tap('All photos', 'tab');
  await tap('Sort');
  await tap(/^Title/, 'radio');
  await tap('Beach picnic, photo');
  await tap('Next');
  await expectText('3 of 3');
  await expectHeading('2 May 2018');
});

test('a photo on Home pages through its row', async () => {
  await start([makeItem({ title: 'Heron' }), ...PHOTOS]);
  await tap('Beach picnic, photo');
  await expectText('2 of 3');
});

test('a photo in Search pages through the results', async () => {
  await start();
  await tap('Search', 'tab');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'beach');
  await tap('Beach picnic, photo');
  await expectText('2 of 2');
});

test('a heart set in the viewer shows on the timeline and in Favorites', async () => {
  await openSegment('Photos');
  await tap('Blossom, photo');
  await tap('Add to Favorites');
  await tap('Close');
  await screen.findByRole('button', { name: 'Blossom, photo, favorite' });
  await openFromMenu('Favorites');
  await tap('Blossom, photo');
  await expectText('1 of 1');
});

test('the open photo stays when newer ones arrive', async () => {
  const { server, services } = await openSegment('Photos', [...PHOTOS]);
  await tap('Beach fire, photo');
  server.state.items.push(photo('Snow', '2020-01-05T10:00:00'));
  await act(() => services.views.invalidate());
  expect(screen.getByRole('img', { name: 'Beach fire' })).toBeOnTheScreen();
});

test("a photo's details name its camera and lead to its album", async () => {
  await openSegment('Photos');
  await tap('Blossom, photo');
  await tap('Details');
  await expectText('Halden Pocket 7');
  await tap('Go to album');
  await expectHeading('Garden');
});

test('a picture that fails to load can be tried again', async () => {
  await openSegment('Photos');
  await tap('Blossom, photo');
  settlePicture('Blossom', 'error');
  await tap('Retry');
  expect(screen.queryByText(/Can't load/)).not.toBeOnTheScreen();
});

describe('a slideshow', () => {
  const waitAWhile = () => act(async () => jest.advanceTimersByTime(10_000));

  async function startOnLastPhoto() {
    const app = await openSegment('Photos');
    await tap('Blossom, photo');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await tap('Start slideshow');
    return app;
  }

  test('waits for a picture that is slow to load', async () => {
    await startOnLastPhoto();
    await waitAWhile();
    expect(screen.getByRole('img', { name: 'Blossom' })).toBeOnTheScreen();
  });

  test('goes round from the last photo to the first', async () => {
    await startOnLastPhoto();
    settlePicture('Blossom', 'load');
    await waitAWhile();
    expect(screen.getByRole('img', { name: 'Beach fire' })).toBeOnTheScreen();
  });

  test('keeps the screen on until it is paused', async () => {
    const { services } = await startOnLastPhoto();
    const [{ value: release }] = services.platform.keepScreenOn.mock.results;
    expect(release).not.toHaveBeenCalled();
    await tap('Pause slideshow');
    expect(release).toHaveBeenCalled();
  });

  test('stays where it is paused', async () => {
    await startOnLastPhoto();
    settlePicture('Blossom', 'load');
    await tap('Pause slideshow');
    await waitAWhile();
    await expectText('3 of 3');
  });
});

test('home videos are dated and ordered by when they were shot', async () => {
  await openSegment('Home videos', [
    makeItem({
      kind: 'homevideo',
      title: 'Birthday',
      takenAt: '2015-03-04T10:00:00',
    }),
    makeItem({
      kind: 'homevideo',
      title: 'Sledging',
      takenAt: '2018-01-20T10:00:00',
    }),
  ]);
  const dates = await screen.findAllByText(/ 201\d$/);
  expect(dates.map(date => date.props.children)).toEqual([
    '20 Jan 2018',
    '4 Mar 2015',
  ]);
});
