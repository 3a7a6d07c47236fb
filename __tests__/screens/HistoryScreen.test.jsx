import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fakeServer';
import { openFromMenu, tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

async function openHistory() {
  const server = createFakeServer();
  const { history, items, profiles } = server.state;
  history.push({
    id: 'entry',
    profileId: profiles[0].id,
    itemId: items.find(item => item.title === 'Low Tide').id,
    playedAt: new Date(2020, 4, 1, 20).toISOString(),
  });
  await renderApp({ server });
  await openFromMenu('History');
  await screen.findByRole('heading', { name: '1 May 2020' });
  return server;
}

const findRow = (name = /^Low Tide/) => screen.findByRole('button', { name });

test('a removed entry comes back with Undo', async () => {
  await openHistory();
  await tap('More for Low Tide');
  await tap('Remove from History');
  await screen.findByText('No history yet');
  await tap('Undo');
  expect(await findRow()).toBeOnTheScreen();
});

test('a long press offers to remove an entry too', async () => {
  await openHistory();
  const row = await findRow();
  await act(async () => fireEvent(row, 'longPress'));
  await tap('Remove from History');
  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test('an entry that could not be removed stays', async () => {
  const server = await openHistory();
  server.fail(422, { only: 'DELETE /history/:id', message: 'Not now.' });
  await tap('More for Low Tide');
  await tap('Remove from History');
  await screen.findByText('Not now.');
  expect(await findRow()).toBeOnTheScreen();
});

test('clearing asks first', async () => {
  const server = await openHistory();
  await tap('Clear');
  expect(server.state.history).toHaveLength(1);
  await tap('Clear history');
  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test('an entry is marked as watched from its menu', async () => {
  await openHistory();
  await tap('More for Low Tide');
  await tap('Mark as watched');
  expect(await findRow(/^Low Tide.*watched/)).toBeOnTheScreen();
});
