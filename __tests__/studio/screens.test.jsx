import { screen } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const NEXT_REFRESH = { timeout: 20_000 };

const makeClip = (title, takenAt, cameraMeta, clip) =>
  makeItem({
    kind: 'rawClip',
    title,
    takenAt,
    durationSec: 20,
    cameraMeta,
    clip,
  });

/** Studio with two clips. `clip` is the state of the first, A001. */
async function openStudio(clip) {
  const server = createFakeServer({
    items: [
      makeClip(
        'A001',
        '2026-06-12T23:50:00',
        { camera: 'Cine 4', format: 'CinemaDNG', iso: 800 },
        clip,
      ),
      makeClip('B001', '2026-06-13T00:10:00', {
        camera: 'Field 6K',
        format: 'ProRes',
      }),
    ],
  });
  server.state.server.edition = 'studio';
  await renderApp({ server });
  await tap('Library', 'tab');
  await tap('Studio', 'tab');
  return server;
}

async function filterBy(filter, choice) {
  await screen.findByText(/^\d clips?$/);
  await tap(filter);
  await tap(choice, 'radio');
}

test('clips stand under the day that they were shot', async () => {
  await openStudio();
  const shown = await screen.findAllByText(/Jun 2026$|^[AB]001$/);
  expect(shown.map(text => text.props.children)).toEqual([
    '13 Jun 2026',
    'B001',
    '12 Jun 2026',
    'A001',
  ]);
});

test('All clips lists them by name, whatever their day', async () => {
  await openStudio();
  await tap('All clips', 'tab');
  await screen.findByRole('button', { name: 'Sort' });
  const shown = await screen.findAllByText(/^[AB]001$/);
  expect(shown.map(text => text.props.children)).toEqual(['A001', 'B001']);
});

test('in All clips, only a clip that can play has a play disc', async () => {
  await openStudio({ state: 'unplayable' });
  await tap('All clips', 'tab');
  await screen.findByRole('button', { name: 'Sort' });
  await screen.findByRole('button', { name: 'Play B001' });
  expect(screen.queryByRole('button', { name: 'Play A001' })).toBeNull();
});

test("choosing a camera leaves that camera's clips", async () => {
  await openStudio();
  await filterBy('Camera', 'Field 6K');
  await screen.findByText('1 clip');
  expect(screen.queryByText('A001')).toBeNull();
});

test('filters that match nothing can be cleared', async () => {
  await openStudio();
  await filterBy('Camera', 'Field 6K');
  await filterBy('Format', 'CinemaDNG');
  await tap('Clear filters');
  expect(await screen.findByText('2 clips')).toBeOnTheScreen();
});

test('Clip details leaves out what the camera did not record', async () => {
  await openStudio();
  await tap(/^A001,/);
  expect(await screen.findByText('800')).toBeOnTheScreen();
  expect(screen.queryByText('Aperture')).toBeNull();
});

test("a clip that can't play says why in place of Play", async () => {
  await openStudio({ state: 'unplayable', reason: 'It has no proxy.' });
  await tap(/^A001,/);
  expect(await screen.findByText('It has no proxy.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('a clip that is developed on request shows its progress, and then Play', async () => {
  const server = await openStudio({ state: 'waiting', fraction: 0.4 });
  await tap(/^A001,/);
  await tap('Develop now');
  await screen.findByText('Developing · 40%');
  server.state.items[0].clip.state = 'ready';
  expect(
    await screen.findByRole('button', { name: 'Play' }, NEXT_REFRESH),
  ).toBeOnTheScreen();
});
