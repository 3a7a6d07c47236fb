import { screen, waitFor } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';

const hoursOn = hours => new Date(Date.now() + hours * 3_600_000).toISOString();
const COAST = makeItem({
  kind: 'iptv',
  title: 'Coast',
  slots: [
    { title: 'Tides', start: hoursOn(-1), end: hoursOn(1) },
    { title: 'Boats', start: hoursOn(1), end: hoursOn(2) },
  ],
});

let server;

beforeEach(async () => {
  server = createFakeServer();
  server.state.items.push(COAST);
  await renderApp({ server });
  await tap('Library', 'tab');
  await tap('IPTV', 'tab');
});

test('the grid shows each channel with what is on now', async () => {
  await tap('Show as grid');
  expect(
    await screen.findByLabelText('Coast, TV channel, now Tides'),
  ).toHaveTextContent(/1 · Coast.*Tides/);
});

test('the server is asked for the chosen order', async () => {
  await tap('Sort');
  await tap(/^Name/, 'radio');
  const sortsSent = () =>
    server.requestsTo('GET /iptv/channels').map(({ query }) => query.sort);
  await waitFor(() => expect(sortsSent()).toEqual(['playlist', 'name']));
});
