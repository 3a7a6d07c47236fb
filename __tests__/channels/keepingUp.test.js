import { comingProgrammeOf } from '../../src/channels/changeover';
import {
  addChannelOf,
  askedOf,
  tableOf,
  tuneInTo,
} from '../../test/app/tuneIn';
import { createWatchingPhone, settle } from '../../test/app/watch';

let phone;
let channel;

const asked = () => askedOf(phone.server);

/** Joins a channel whose first episode has `leftSec` to go. */
function tuneIn(leftSec) {
  channel = addChannelOf(phone.server, [
    ['Arrival', leftSec - 1500],
    ['Low Tide', leftSec],
  ]);
  return tuneInTo(phone, channel);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

describe('when the network is lost at a change of programme', () => {
  /** Plays the last second of a programme, and four more with no network. */
  async function loseNetwork({ player, playFor }) {
    phone.server.fail('unreachable');
    await playFor(1);
    player.events.onError({ kind: 'network' });
    await settle(4000);
    expect(player.state.get().phase).toBe('failed');
  }

  test('the channel rejoins live by itself', async () => {
    const { player, tuner, playFor } = await tuneIn(10);
    await playFor(9);
    await loseNetwork({ player, playFor });
    phone.server.recover();
    await playFor(5);
    expect(player.state.get().phase).toBe('playing');
    expect(Date.now() - tuner.shownMs()).toBeLessThanOrEqual(1000);
  });

  test('Try again joins live, and not at the start', async () => {
    const { player, playFor } = await tuneIn(10);
    await playFor(9);
    await loseNetwork({ player, playFor });
    jest.setSystemTime(Date.now() + 120_000);
    phone.server.recover();
    await Promise.all([player.retry(), settle()]);
    expect(asked().pop()).toBe('Low Tide at 124');
  });

  test('a channel on a Cast display rejoins, with the player closed', async () => {
    await phone.platform.cast.connect();
    const { leave } = await tuneIn(10);
    leave();
    phone.server.fail('unreachable');
    phone.platform.cast.update({ playback: 'ended' });
    await settle();
    phone.platform.cast.update({ playback: 'failed' });
    await settle(14_000);
    phone.server.recover();
    await settle(10_000);
    expect(phone.platform.cast.media.title).toBe('Low Tide');
    expect(phone.platform.cast.current().playback).toBe('playing');
  });

  test('a viewer who is behind by choice misses nothing', async () => {
    const { player, playFor } = await tuneIn(10);
    await playFor(9);
    player.pause();
    await settle(300_000);
    player.play();
    await loseNetwork({ player, playFor });
    phone.server.recover();
    await playFor(5);
    expect(asked().pop()).toBe('Low Tide at 0');
  });
});

describe('when another phone changes the channel', () => {
  test('its name and number follow within a minute', async () => {
    const { tuner, playFor } = await tuneIn(1000);
    Object.assign(channel, { name: 'Comedy', number: 7 });
    await playFor(59);
    expect(tuner.get().channel).toMatchObject({ name: 'Comedy', number: 7 });
  });

  test('the next programme follows within a minute', async () => {
    const { tuner, playFor } = await tuneIn(1000);
    [channel.slots[1]] = tableOf(phone.server.state, [['Winter Post', 1000]]);
    await playFor(59);
    expect(comingProgrammeOf(tuner.get()).title).toBe('Winter Post');
  });

  test('it follows while timers are stopped, as in picture-in-picture', async () => {
    const { player, tuner, playFor } = await tuneIn(1000);
    await playFor(1);
    channel.name = 'Comedy';
    jest.setSystemTime(Date.now() + 50_000);
    player.events.onProgress({ positionSec: 502 });
    await settle();
    expect(tuner.get().channel.name).toBe('Comedy');
  });

  test('a deleted channel plays its programme to the end, and then stops', async () => {
    const { player, tuner, playFor } = await tuneIn(100);
    phone.server.state.channels.pop();
    await playFor(59);
    expect(tuner.get().isGone).toBe(true);
    expect(player.state.get().phase).toBe('playing');
    await playFor(42);
    expect(tuner.get()).toMatchObject({ isGone: true, isInPause: true });
    expect(asked()).toEqual(['Arrival at 1400']);
  });

  test('a parked channel plays again when it is brought back', async () => {
    const { playFor } = await tuneIn(10);
    channel.isParked = true;
    await playFor(20);
    expect(asked()).toEqual(['Arrival at 1490']);
    channel.isParked = false;
    await playFor(59);
    expect(asked().pop()).toMatch(/^Low Tide/);
  });
});

test('keeping up takes four requests in three minutes', async () => {
  const { playFor } = await tuneIn(1000);
  const count = () =>
    phone.server.requestsTo('GET /channels/:id/airing').length;
  const before = count();
  await playFor(180);
  expect(count() - before).toBe(4);
});

test('nothing is asked once the player is closed', async () => {
  const { leave } = await tuneIn(1000);
  leave();
  await settle(120_000);
  expect(phone.server.requestsTo('GET /channels/:id/airing')).toHaveLength(1);
});
