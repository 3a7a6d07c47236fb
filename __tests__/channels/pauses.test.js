import {
  addChannelOf,
  askedOf,
  tableOf,
  tuneInTo,
} from '../../test/app/tuneIn';
import { createWatchingPhone, settle } from '../../test/app/watch';

// The episodes last 1500 s, and the bumper 20 s.
const HOUR_SEC = 3600;
let phone;
let channel;

const asked = () => askedOf(phone.server);
const prepared = () => askedOf(phone.server, 'POST /playback/:id/prepare');

function tuneIn(...rows) {
  channel = addChannelOf(phone.server, rows);
  return tuneInTo(phone, channel);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

describe('in a pause', () => {
  test('nothing plays until the programme starts', async () => {
    const { tuner, playing } = await tuneIn(['Arrival', 600]);
    await settle(599_000);
    expect(tuner.get().isInPause).toBe(true);
    expect(playing()).toBeNull();
    await settle(1000);
    expect(tuner.get().isInPause).toBe(false);
    expect(playing()).toBe('Arrival at 0');
  });

  test('the programme is made ready shortly before it starts', async () => {
    await tuneIn(['Arrival', 600]);
    await settle(570_000);
    expect(prepared()).toEqual([]);
    await settle(25_000);
    expect(prepared()).toEqual(['Arrival at 0']);
  });

  test('after a flip, the programme awaited there is made ready too', async () => {
    addChannelOf(phone.server, [['Winter Post', 15]], 'Films');
    const { tuner } = await tuneIn(['Arrival', 15]);
    await settle(2000);
    await Promise.all([tuner.tune(tuner.get().up), settle(2000)]);
    expect(prepared()).toEqual(['Arrival at 0', 'Winter Post at 0']);
  });

  test('an edit in its last half minute decides what starts', async () => {
    const { playing } = await tuneIn(['Arrival', 30]);
    channel.slots = tableOf(phone.server.state, [['Winter Post', 30]]);
    await settle(30_000);
    expect(playing()).toBe('Winter Post at 0');
  });

  test('an edit that puts something on ends it within a minute', async () => {
    await tuneIn(['Arrival', HOUR_SEC]);
    channel.slots = tableOf(phone.server.state, [['Winter Post', 0]]);
    await settle(60_000);
    expect(asked()).toEqual(['Winter Post at 46']);
  });

  test('a phone that sleeps for hours wakes to what is on by then', async () => {
    phone = await createWatchingPhone({ profile: 'Sam' });
    await tuneIn(['Arrival', 600], ['Winter Post', 2 * HOUR_SEC]);
    jest.setSystemTime(Date.now() + 3 * HOUR_SEC * 1000);
    await settle(1000);
    expect(asked()).toEqual(['Winter Post at 3601']);
  });
});

describe('at the end of a programme', () => {
  test('a pause is waited out', async () => {
    const { playing, playFor } = await tuneIn(
      ['Arrival', -1490],
      ['Low Tide', 60],
    );
    await playFor(59);
    expect(playing()).toBeNull();
    await settle(1000);
    expect(playing()).toBe('Low Tide at 0');
  });

  test('a pause of a few seconds shows no card', async () => {
    const { tuner, playing, playFor } = await tuneIn(
      ['Arrival', -1490],
      ['Low Tide', 14],
    );
    const onPause = jest.fn();
    tuner.watch(({ isInPause }) => isInPause, onPause);
    await playFor(10);
    expect(playing()).toBe('Low Tide at 0');
    expect(onPause).not.toHaveBeenCalled();
  });

  test('a viewer who lags catches up in the pause', async () => {
    const { tuner, playing, playFor } = await tuneIn(
      ['Arrival', -1490],
      ['Low Tide', 60],
    );
    await settle(20_000);
    await playFor(39);
    await settle(1000);
    expect(playing()).toBe('Low Tide at 0');
    expect(tuner.shownMs()).toBe(Date.now());
  });

  test('a viewer who lags catches up among the bumpers', async () => {
    const { tuner, playing, playFor } = await tuneIn(
      ['Arrival', -1490],
      ...[10, 30, 50, 70].map(startSec => ['Ident', startSec]),
      ['Low Tide', 90],
    );
    await settle(12_000);
    await playFor(77);
    expect(playing()).toBe('Ident at 7');
    await settle(1000);
    expect(playing()).toBe('Low Tide at 0');
    expect(tuner.shownMs()).toBe(Date.now());
  });

  test('after Start over, the bumpers are skipped and nothing is cut', async () => {
    const { tuner, playing, playFor } = await tuneIn(
      ['Noon', -190],
      ...[10, 30, 50, 70].map(startSec => ['Ident', startSec]),
      ['Low Tide', 90],
    );
    await Promise.all([tuner.startOver(), settle()]);
    await playFor(199);
    expect(playing()).toBe('Noon at 199');
    await playFor(1);
    expect(playing()).toBe('Low Tide at 0');
  });
});

test('a bumper that the viewer has paused stays paused when the programme is due', async () => {
  const { player, playFor } = await tuneIn(['Ident', 0], ['Arrival', 20]);
  await playFor(2);
  player.pause();
  await settle(60_000);
  expect(asked()).toEqual(['Ident at 0']);
});

describe('on a Cast display', () => {
  beforeEach(() => phone.platform.cast.connect());

  test('the programme after a pause starts, with the player closed', async () => {
    const { leave } = await tuneIn(['Arrival', 600]);
    leave();
    await settle(600_000);
    expect(phone.platform.cast.media.title).toBe('Arrival');
  });

  test('a long pause does not close a profile that has a PIN', async () => {
    await tuneIn(['Arrival', 40 * 60]);
    await settle(40 * 60_000);
    expect(phone.platform.cast.media.title).toBe('Arrival');
  });

  test('a flip to a channel in a pause stops the one before', async () => {
    addChannelOf(phone.server, [['Winter Post', 600]], 'Films');
    const { tuner } = await tuneIn(['Arrival', -60]);
    await Promise.all([tuner.tune(tuner.get().up), settle()]);
    expect(phone.platform.cast.current().playback).toBe('paused');
  });

  test('a bumper carries the title of the coming programme', async () => {
    await tuneIn(['Ident', 0], ['Winter Post', 20]);
    expect(phone.platform.cast.media.title).toBe('Winter Post');
  });

  test('if it is switched off in a pause, the phone does not start to play aloud', async () => {
    const { player } = await tuneIn(['Arrival', 60]);
    await phone.platform.cast.disconnect();
    await settle(60_000);
    expect(player.state.get()).toMatchObject({
      phase: 'loading',
      isPaused: true,
    });
  });
});
