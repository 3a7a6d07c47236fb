import fc from 'fast-check';
import { refuse } from '../../dev/fake/refuse';
import { fetchItem } from '../../src/api/items';
import { resumeSecOf } from '../../src/lib/resume';
import { KEYS } from '../../src/storage/keys';
import { createDownloadingPhone } from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

const END_SEC = 1500;
const RECONNECT_MS = 30_000;
const HOUR_MS = 60 * 60_000;
const MONTH_MS = 30 * 24 * HOUR_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const standingOf = item => [Boolean(item.isWatched), resumeSecOf(item)];

/** A phone that has downloaded an episode. */
async function createPhone() {
  const phone = await createDownloadingPhone({ profile: 'Sam' });
  const { server, services } = phone;
  const { client, downloads, progress, transport } = services;
  const { id: itemId, seriesId } = phone.itemNamed('Arrival');
  await phone.download(['Arrival']);
  return {
    ...phone,
    itemId,
    seriesId,
    play: positionSec => progress.report({ itemId, positionSec }),
    onServer: async () => standingOf(await fetchItem(client, itemId)),
    onPhone: () => standingOf(downloads.itemOf(itemId)),
    goOffline() {
      server.fail('unreachable');
      return transport.confirm();
    },
    async reconnect() {
      server.recover();
      await settle(RECONNECT_MS);
    },
  };
}

test('an episode finished offline and opened again is watched once the phone is back', async () => {
  const phone = await createPhone();
  await phone.goOffline();
  await phone.play(END_SEC);
  await phone.play(8);
  await phone.reconnect();
  expect(await phone.onServer()).toEqual([true, 8]);
});

test('each sitting offline is sent as its last position alone', async () => {
  const phone = await createPhone();
  await phone.goOffline();
  await phone.play(100);
  await phone.play(200);
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  await phone.play(300);
  await phone.play(400);
  await phone.reconnect();
  expect(phone.bodiesOf('PUT /progress').map(body => body.positionSec)).toEqual(
    [200, 400],
  );
});

test('a queue that is stored by item is sent whole, ahead of what is added to it', async () => {
  const phone = await createPhone();
  const { storage, session } = phone.services;
  const updatedAt = new Date(Date.now() - HOUR_MS).toISOString();
  const stored = ['Arrival', 'Low Tide'].map(title => ({
    itemId: phone.itemNamed(title).id,
    positionSec: END_SEC,
    updatedAt,
  }));
  await phone.goOffline();
  storage.write(
    KEYS.progressQueue(session.owner()),
    Object.fromEntries(stored.map(report => [report.itemId, report])),
  );
  await phone.play(8);
  await phone.reconnect();
  expect(phone.bodiesOf('PUT /progress')).toMatchObject([
    ...stored,
    { positionSec: 8 },
  ]);
});

test('a mark made offline is sent after its profile has closed', async () => {
  const phone = await createPhone();
  await phone.goOffline();
  await phone.services.progress.mark(phone.itemId, 'watched');
  phone.services.profiles.close();
  await phone.reconnect();
  expect(phone.server.state.progress).toMatchObject([{ finished: true }]);
});

test('a mark that the server refuses is reported, and not sent again', async () => {
  const { progress } = (await createPhone()).services;
  await expect(progress.mark('gone', 'watched')).rejects.toThrow('no longer');
  expect(progress.queuedFor('gone')).toBeUndefined();
});

test('a report that the server cannot read holds back no later one', async () => {
  const phone = await createPhone();
  phone.server.route('PUT /progress', ({ body }) =>
    body.positionSec === END_SEC ? refuse(400, 'Unreadable.') : {},
  );
  await phone.play(END_SEC);
  await phone.play(8);
  expect(phone.bodiesOf('PUT /progress').pop().positionSec).toBe(8);
});

test('a download follows a mark that is undone after the server has confirmed it', async () => {
  const phone = await createPhone();
  const { downloads, progress } = phone.services;
  await phone.play(600);
  await settle(1000);
  const mark = await progress.mark(phone.itemId, 'watched');
  await downloads.fetchItem(phone.itemId);
  await progress.undo(mark);
  await downloads.fetchItem(phone.itemId);
  expect(phone.onPhone()).toEqual([false, 600]);
});

test('any run of acts ends offline as it does online, on the phone and on the server', async () => {
  async function perform({ services, play, ...ids }, steps) {
    let mark = null;
    for (const step of steps) {
      if (typeof step === 'number') {
        await play(step);
      } else if (step === 'undo') {
        await (mark && services.progress.undo(mark));
      } else {
        mark = await services.progress.mark(ids[step.on], step.type);
      }
      await settle(1000);
    }
  }

  const step = fc.oneof(
    fc.constantFrom(8, 600, END_SEC, 'undo'),
    fc.record({
      on: fc.constantFrom('itemId', 'seriesId'),
      type: fc.constantFrom('watched', 'unwatched'),
    }),
    fc.constantFrom({ on: 'itemId', type: 'dismissed' }, END_SEC),
  );
  const property = fc.asyncProperty(fc.array(step), async steps => {
    const [online, offline] = [await createPhone(), await createPhone()];
    const { client, downloads, progress } = offline.services;
    const cached = await fetchItem(client, offline.itemId);
    await perform(online, steps);
    const expected = await online.onServer();

    await offline.goOffline();
    await perform(offline, steps);
    const shown = [cached, downloads.itemOf(offline.itemId)]
      .map(progress.withUnsent)
      .map(standingOf);
    expect(shown).toEqual([expected, expected]);
    await offline.reconnect();
    expect(await offline.onServer()).toEqual(expected);
    [online, offline].forEach(({ services }) => services.stop());
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

describe("after the server's clock has been a month out", () => {
  function setServerClock({ server, services }, clockOffsetMs) {
    server.state.clockOffsetMs = clockOffsetMs;
    return services.pairing.refreshServer();
  }

  test('reports have the right date again', async () => {
    const phone = await createPhone();
    await setServerClock(phone, MONTH_MS);
    await phone.play(100);
    await setServerClock(phone, 0);
    await phone.play(200);
    expect(phone.bodiesOf('PUT /progress').pop().updatedAt).toBe(
      new Date().toISOString(),
    );
  });

  test('what was watched offline by the wrong date still counts', async () => {
    const phone = await createPhone();
    const updatedAt = new Date().toISOString();
    const body = { itemId: phone.itemId, positionSec: 100, updatedAt };
    await phone.services.client.put('progress', { body });
    await settle(1000);
    await setServerClock(phone, -MONTH_MS);
    await phone.goOffline();
    await phone.play(700);
    phone.server.state.clockOffsetMs = 0;
    await phone.reconnect();
    expect(await phone.onServer()).toEqual([false, 700]);
  });

  test('a report that waits for its item has not been given up', async () => {
    const phone = await createPhone();
    await phone.services.progress.report({ itemId: 'away', positionSec: 50 });
    await setServerClock(phone, MONTH_MS + HOUR_MS);
    const { progress } = phone.restart();
    await progress.sync();
    expect(progress.queuedFor('away')).toBeDefined();
  });
});
