import { fetchItem } from '../../../src/api/items';
import { createWatchingPhone, settle } from '../../../test/app/watch';

const TITLE = 'Harbour Lights';
const MINUTE_MS = 60_000;

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createWatchingPhone();
});

describe('a prepared video', () => {
  beforeEach(() => phone.services.preparePlayback(phone.itemNamed(TITLE)));

  test('starts with no call for its stream', async () => {
    const { now } = await phone.watch(TITLE);
    expect(now().hasStarted).toBe(true);
    expect(phone.bodiesOf('POST /playback/:id')).toEqual([]);
  });

  test('is asked for anew to start at another place', async () => {
    await phone.watch(TITLE, { startSec: 90 });
    expect(phone.lastRequest().startSec).toBe(90);
  });

  test('is asked for anew after a long wait', async () => {
    await settle(6 * MINUTE_MS);
    await phone.watch(TITLE);
    expect(phone.bodiesOf('POST /playback/:id')).toHaveLength(1);
  });

  test('is asked for anew to play a second time', async () => {
    const { leave } = await phone.watch(TITLE);
    leave();
    await phone.watch(TITLE);
    expect(phone.bodiesOf('POST /playback/:id')).toHaveLength(1);
  });
});

describe('an item that Detail has loaded', () => {
  const timesFetched = () => phone.server.requestsTo('GET /items/:id').length;

  beforeEach(async () => {
    const { client, views } = phone.services;
    const { id } = phone.itemNamed(TITLE);
    views.write(`item:${id}`, await fetchItem(client, id));
  });

  test('is not fetched again by Play', async () => {
    await phone.watch(TITLE);
    expect(timesFetched()).toBe(1);
  });

  test('is fetched again a minute later, for progress made on another phone', async () => {
    await settle(MINUTE_MS);
    await phone.watch(TITLE);
    expect(timesFetched()).toBe(2);
  });

  test('resumes where this phone has since watched to', async () => {
    const { playTo, leave } = await phone.watch(TITLE, { startSec: 0 });
    await playTo(45);
    leave();
    await settle();
    await phone.watch(TITLE);
    expect(phone.lastRequest().startSec).toBe(45);
  });
});
