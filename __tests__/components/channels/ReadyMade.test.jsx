import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../dev/fakeServer';
import { ReadyMade } from '../../../src/components/channels/ReadyMade';
import { phoneTimeZone } from '../../../src/utils/phoneTimeZone';
import { tap } from '../../../test/app/gestures';
import { renderWithServices } from '../../../test/app/renderWithServices';

const SUGGESTIONS = 'GET /channels/suggestions';
const FILM = { days: [5], from: '20:00', to: '23:00', playsOne: true };

let server;
beforeEach(() => {
  server = createFakeServer();
});

const showBeside = names =>
  renderWithServices(<ReadyMade channels={names.map(name => ({ name }))} />, {
    server,
  });

test('a ready-made channel is added with its clock, in the phone’s time zone', async () => {
  server.route(SUGGESTIONS, 'owner', ({ query: { timeZone } }) => [
    {
      name: 'Film night',
      rules: { kinds: ['movie'] },
      blocks: [FILM],
      timeZone,
      itemCount: 2,
    },
  ]);
  await showBeside([]);
  await tap(/^Add Film night, 2 movies · Fridays at /);
  expect(server.state.channels).toMatchObject([
    { blocks: [FILM], timeZone: phoneTimeZone() },
  ]);
});

test('a household with several channels is offered more once it asks', async () => {
  await showBeside(['One', 'Two', 'Three', 'Four']);
  expect(server.requestsTo(SUGGESTIONS)).toEqual([]);
  await tap('Ready-made channels');
  expect(await screen.findByText('Movie night')).toBeOnTheScreen();
});

test('a household that has them all is told so', async () => {
  await showBeside(['One', 'Two', 'Three', 'Movie night']);
  await tap('Ready-made channels');
  expect(await screen.findByText(/^You have every/)).toBeOnTheScreen();
});
