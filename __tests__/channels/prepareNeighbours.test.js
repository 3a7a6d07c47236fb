import { addChannel, slotsPlaying } from '../../dev/fake/channels';
import { watchChannel } from '../../src/channels/watchChannel';
import { createWatchingPhone, settle } from '../../test/app/watch';

const PREPARE = 'POST /playback/:id/prepare';
const START = 'POST /playback/:id';

let phone;
let player;
let tuner;

function airing(title, startedSecAgo) {
  const startMs = Date.now() - startedSecAgo * 1000;
  const slots = slotsPlaying([phone.itemNamed(title)], startMs);
  return addChannel(phone.server.state, { name: title }, slots);
}

/** "Title at seconds" for each request that reached a playback route. */
const asked = route =>
  phone.server.requestsTo(route).map(({ line, body }) => {
    const item = phone.server.state.items.find(({ id }) => line.includes(id));
    return `${item.title} at ${Math.floor(body.startSec)}`;
  });

async function playFor(durationSec, { aheadSec = 10 } = {}) {
  for (let second = 0; second < durationSec; second++) {
    player.events.onFirstFrame();
    await settle(1000);
    const positionSec = player.playhead.get().positionSec + 1;
    player.events.onProgress({
      positionSec,
      bufferedSec: positionSec + aheadSec,
    });
    await settle();
  }
}

async function tuneIn() {
  const viewing = watchChannel(phone.services, phone.server.state.channels[0]);
  ({ player, tuner } = viewing);
  phone.services.video.show(viewing);
  await settle();
}

async function touch() {
  tuner.refreshNeighbours();
  await settle();
}

const flip = way => Promise.all([tuner.tune(tuner.get()[way]), settle()]);

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
  airing('Arrival', 60);
});

describe('with a channel on either side', () => {
  beforeEach(async () => {
    airing('Harbour Lights', 100);
    airing('Low Tide', 300);
    airing('The Long Orchard', 200);
    await tuneIn();
  });

  test('both are made ready at once after tuning', async () => {
    await playFor(1);
    expect(asked(PREPARE)).toEqual([
      'Harbour Lights at 101',
      'The Long Orchard at 201',
    ]);
  });

  test('nothing more is made for a viewer who sits still', async () => {
    await playFor(120);
    expect(asked(PREPARE)).toHaveLength(2);
  });

  test('a touch after a long watch has both made ready where they now are', async () => {
    await playFor(120);
    await touch();
    expect(asked(PREPARE).slice(2)).toEqual([
      'Harbour Lights at 220',
      'The Long Orchard at 320',
    ]);
  });

  test('a second touch in the next moments asks for nothing new', async () => {
    await playFor(20);
    await touch();
    await playFor(2);
    await touch();
    expect(asked(PREPARE)).toHaveLength(4);
  });

  test('a neighbour that was edited meanwhile is made ready as it now is', async () => {
    await playFor(20);
    phone.server.state.channels[1].slots[0].item =
      phone.itemNamed('The Keeper');
    await touch();
    expect(asked(PREPARE).pop()).toBe('The Keeper at 120');
  });

  test('nothing is made while what plays has little in hand', async () => {
    await playFor(5, { aheadSec: 1 });
    expect(asked(PREPARE)).toEqual([]);
  });

  test.each([
    ['up', 'Harbour Lights', 121],
    ['down', 'The Long Orchard', 221],
  ])(
    'a flip %s plays what was made ready, with no call for its stream',
    async (way, title, liveSec) => {
      await playFor(20);
      await touch();
      await playFor(1);
      await flip(way);
      const { item, media } = player.state.get();
      expect([item.title, media.startSec]).toEqual([title, liveSec]);
      expect(asked(START)).toEqual(['Arrival at 60']);
    },
  );

  test('a flip to a converted channel starts where a segment does', async () => {
    phone.itemNamed('Harbour Lights').originalBlockedBy = 'It is too large';
    await playFor(20);
    await touch();
    await settle(1800);
    await flip('up');
    expect(player.state.get().media.startSec).toBeCloseTo(120, 0);
  });

  test('a flip long after the last touch asks for a stream at the live point', async () => {
    await playFor(8);
    await flip('up');
    expect(asked(START).pop()).toBe('Harbour Lights at 108');
  });

  test('after a flip, only the new neighbours are made ready', async () => {
    await playFor(8);
    await flip('up');
    await playFor(1);
    expect(asked(PREPARE).slice(2)).toEqual([
      'Low Tide at 309',
      'Arrival at 69',
    ]);
  });
});

test('a neighbour that is in a pause is left alone', async () => {
  airing('Harbour Lights', -600);
  airing('The Long Orchard', 200);
  await tuneIn();
  await playFor(1);
  expect(asked(PREPARE)).toEqual(['The Long Orchard at 201']);
});

test('the only other channel is made ready once', async () => {
  airing('Harbour Lights', 100);
  await tuneIn();
  await playFor(1);
  expect(asked(PREPARE)).toEqual(['Harbour Lights at 101']);
});
