import { act, screen } from '@testing-library/react-native';
import { pauseOf } from '../../dev/fake/channels';
import { makeItem } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { IDLE_LIMIT_MS } from '../../src/session/createIdleLock';
import { tap } from '../../test/app/gestures';
import { renderApp } from '../../test/app/renderApp';
import { addChannelOf, askedOf } from '../../test/app/tuneIn';
import { settle } from '../../test/app/watch';

const HOUR_SEC = 3600;
const FILM_SEC = 6720;
const PROGRAMME_ACTIONS = /Favorites$|^Details$|^Finish this later$/;
let server;
let phone;

const pass = elapsedMs => act(() => settle(elapsedMs));
const control = name => screen.queryByRole('button', { name });
const heading = name => screen.queryByRole('heading', { name });
const savedPoints = () =>
  server.requestsTo('PUT /progress').map(({ body }) => body.positionSec);

/** Opens the first channel, with a screen reader on so that the controls stay. */
async function watch() {
  phone = await renderApp({ server });
  await act(async () => phone.platform.screenReader.set(true));
  await tap('Channels', 'tab');
  await tap(/^Porch TV, Channel 1/);
  await pass();
  await act(async () => phone.platform.video.props?.onFirstFrame());
}

function watchTable(...rows) {
  addChannelOf(server, rows);
  return watch();
}

beforeEach(() => {
  // Noon on a Wednesday, in whatever zone the computer is.
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  server = createFakeServer();
});

describe('the card in a pause', () => {
  async function whoIsInAfterIdling() {
    jest.setSystemTime(Date.now() + IDLE_LIMIT_MS);
    await act(async () => phone.services.idleLock.check());
    return phone.services.session.get().profile?.name;
  }

  test('says what is next, when, and that it is new', async () => {
    await watchTable(['Arrival', HOUR_SEC, { isNew: true }]);
    expect(heading(/^Up next at (1|13):00/)).toBeOnTheScreen();
    expect(screen.getByText('Signal Hill')).toBeOnTheScreen();
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  test('says until which day a channel is off the air', async () => {
    const { slots } = addChannelOf(server, [['Arrival', 67 * HOUR_SEC]]);
    const endMs = Date.parse(slots[0].start);
    slots.unshift(pauseOf(Date.now(), endMs, { isOffAir: true }));
    await watch();
    expect(heading(/^Off air until Saturday at 0?7:00/)).toBeOnTheScreen();
  });

  test('leaves channel up within reach', async () => {
    addChannelOf(server, [['Arrival', HOUR_SEC]]);
    addChannelOf(server, [['Winter Post', -60]], 'Films');
    await watch();
    await tap('Channel up, Films');
    expect(heading('Winter Post')).toBeOnTheScreen();
  });

  test('keeps the screen on only for the last hour', async () => {
    await watchTable(['Arrival', 61 * 60]);
    expect(phone.platform.keepScreenOn).not.toHaveBeenCalled();
    await pass(120_000);
    expect(phone.platform.keepScreenOn).toHaveBeenCalledTimes(1);
  });

  test('keeps a profile with a PIN open while its viewer waits', async () => {
    await watchTable(['Arrival', 50 * 60]);
    expect(await whoIsInAfterIdling()).toBe('Robin');
  });

  test('lets a profile with a PIN lock during a night off the air', async () => {
    await watchTable(['Arrival', 8 * HOUR_SEC]);
    expect(await whoIsInAfterIdling()).toBeUndefined();
  });
});

describe('during a bumper', () => {
  beforeEach(() =>
    watchTable(...[0, 20, 40].map(startSec => ['Ident', startSec]), [
      'Winter Post',
      60,
    ]),
  );

  test('the titles name the coming programme', () => {
    expect(heading('Winter Post')).toBeOnTheScreen();
    expect(screen.getByText(/^Next at .* · Winter Post$/)).toBeOnTheScreen();
    expect(screen.queryByText(/Ident/)).toBeNull();
  });

  test("a programme's actions are not offered", () => {
    expect(control(PROGRAMME_ACTIONS)).toBeNull();
  });
});

test("an IPTV channel offers none of a programme's actions", async () => {
  const start = new Date().toISOString();
  const end = new Date(Date.now() + HOUR_SEC * 1000).toISOString();
  const slots = [{ title: 'Tides', start, end }];
  server.state.items.push(
    makeItem({ kind: 'iptv', title: 'Coast', isLive: true, slots }),
  );
  await renderApp({ server });
  await tap('Library', 'tab');
  await tap('IPTV', 'tab');
  await tap(/^Coast, TV channel/);
  expect(heading('Tides')).toBeOnTheScreen();
  expect(control(PROGRAMME_ACTIONS)).toBeNull();
});

test('a new programme says so', async () => {
  await watchTable(['Arrival', -60, { isNew: true }]);
  expect(screen.getByText('New · S1 E1 · Arrival')).toBeOnTheScreen();
});

test('a deleted channel says so, and leaves a way to the next', async () => {
  addChannelOf(server, [['Arrival', HOUR_SEC]]);
  addChannelOf(server, [['Winter Post', 0]], 'Films');
  await watch();
  server.state.channels.shift();
  await pass(59_000);
  expect(heading('This channel was deleted or parked')).toBeOnTheScreen();
  await tap('Channel up, Films');
  expect(heading('Winter Post')).toBeOnTheScreen();
});

test('Favorite saves the programme that is on', async () => {
  await watchTable(['Winter Post', -60]);
  await tap('Add to Favorites');
  expect(control('Remove from Favorites')).toBeOnTheScreen();
  const { id } = server.state.items.find(one => one.title === 'Winter Post');
  expect(server.requestsTo('PUT /favorites/:id')).toMatchObject([
    { line: `PUT /favorites/${id}` },
  ]);
});

describe('Details', () => {
  async function readDetailsForAMinute() {
    await tap('Details');
    await pass(60_000);
    expect(phone.services.video.get()).toBeNull();
    await tap('Back');
    await pass();
  }

  test('stops the channel, and Back rejoins it live', async () => {
    await watchTable(['Winter Post', -600]);
    await readDetailsForAMinute();
    expect(askedOf(server)).toEqual([
      'Winter Post at 600',
      'Winter Post at 660',
    ]);
  });

  test('keeps the place of a viewer who has paused', async () => {
    await watchTable(['Winter Post', -600]);
    await tap('Pause');
    await readDetailsForAMinute();
    expect(askedOf(server).pop()).toBe('Winter Post at 600');
  });

  test('leads back to the channel that the viewer had flipped to', async () => {
    addChannelOf(server, [['Arrival', -60]]);
    addChannelOf(server, [['Winter Post', -600]], 'Films');
    await watch();
    await tap('Channel up, Films');
    await readDetailsForAMinute();
    expect(askedOf(server).pop()).toBe('Winter Post at 660');
  });
});

describe('Finish this later', () => {
  async function expectOnHome() {
    await tap('Close');
    await tap('Home', 'tab');
    expect(screen.getByText('Continue watching')).toBeOnTheScreen();
  }

  test('puts the programme into Continue watching at this point', async () => {
    await watchTable(['Winter Post', -720]);
    await tap('Finish this later');
    expect(savedPoints()).toEqual([720]);
    await expectOnHome();
  });

  test('works in the first half minute, which Continue watching leaves out', async () => {
    await watchTable(['Winter Post', -10]);
    await tap('Finish this later');
    await expectOnHome();
  });

  test.each(['watched', 'dismissed'])(
    'works for a programme that was %s',
    async type => {
      const { slots } = addChannelOf(server, [['Winter Post', -720]]);
      await watch();
      await act(() => phone.services.progress.mark(slots[0].itemId, type));
      await tap('Finish this later');
      await expectOnHome();
    },
  );

  test('does not mark a programme as watched in its last minutes', async () => {
    await watchTable(['Winter Post', -0.96 * FILM_SEC]);
    await tap('Finish this later');
    expect(screen.getByText(/nearly over/)).toBeOnTheScreen();
    expect(savedPoints()).toEqual([]);
  });

  test('is sent later if the server is out of reach', async () => {
    await watchTable(['Winter Post', -720]);
    server.fail('unreachable');
    await tap('Finish this later');
    server.recover();
    await pass(5000);
    await expectOnHome();
  });

  test('is not offered for a song', async () => {
    await watchTable(['Noon', -60]);
    expect(control('Details')).toBeOnTheScreen();
    expect(control('Finish this later')).toBeNull();
  });
});
