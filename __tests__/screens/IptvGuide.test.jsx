import { screen } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { stopClockAt } from '../../test/app/stopClock';

const at = time => new Date(`2027-01-12T${time}`).toISOString();
const slot = (title, start, end) => ({ title, start: at(start), end: at(end) });

beforeEach(async () => {
  stopClockAt(at('19:40'));
  const server = createFakeServer();
  const slots = [
    slot('Headlines', '19:37', '19:39'),
    slot('Tides', '19:39', '19:42'),
    slot('Weather', '19:42', '19:44'),
    slot('Boats', '19:44', '21:00'),
  ];
  server.state.items.push(makeItem({ kind: 'iptv', title: 'Coast', slots }));
  await renderApp({ server });
  await tap('Library', 'tab');
  await tap('IPTV', 'tab');
  await tap('Guide', 'tab');
});
afterEach(() => jest.useRealTimers());

test('a shared cell names what is on, and lists what follows it', async () => {
  await tap(/^Tides, and 1 more, /);
  expect(
    await screen.findByRole('button', { name: /^Weather, / }),
  ).toBeOnTheScreen();
});

test("the programme that is on tunes in from its cell's list", async () => {
  await tap(/^Tides, and 1 more, /);
  await tap('Tides, On now');
  expect(
    await screen.findByRole('button', { name: 'Close' }),
  ).toBeOnTheScreen();
});
