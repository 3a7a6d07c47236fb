import { describeDownload } from '../../src/lib/describeDownload';
import {
  AMPLE_MS,
  CHUNK_BYTES,
  CHUNK_MS,
  createDownloadingPhone,
} from '../../test/app/downloading';
import { createFakePlatform } from '../../test/app/fakePlatform';
import { settle } from '../../test/app/watch';

const MOVIE = 'Harbour Lights';
const SEASON = ['Arrival', 'Low Tide', 'The Keeper'];
const FIVE = [...SEASON, MOVIE, 'Winter Post'];
const PART_BYTES = 3 * CHUNK_BYTES;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const iPhone = () => ({ platform: createFakePlatform({ os: 'ios' }) });

async function phonePartWay(options) {
  const phone = await createDownloadingPhone(options);
  phone.queue([MOVIE]);
  await settle(3.5 * CHUNK_MS);
  return phone;
}

const wordsOn = ({ services, downloadOf }) =>
  describeDownload(downloadOf(MOVIE), services.downloads.waitReason());

async function expectToFinish(phone) {
  await settle(AMPLE_MS);
  expect(phone.downloadOf(MOVIE).state).toBe('done');
  expect(phone.isServersFile(MOVIE)).toBe(true);
}

describe('interruptions', () => {
  test('a paused download stays still, and resumes from its byte', async () => {
    const phone = await phonePartWay();
    const { downloads } = phone.services;
    downloads.pause(downloads.all());
    await settle(AMPLE_MS);
    expect(wordsOn(phone)).toBe('Paused · 12 KB of 48 KB');
    downloads.resume(downloads.all());
    await expectToFinish(phone);
    expect(phone.wire.ranges).toEqual(['bytes=0-', `bytes=${PART_BYTES}-`]);
  });

  test('a restarted app carries on from the byte where it stopped', async () => {
    const phone = await phonePartWay();
    phone.services.stop();
    await settle(CHUNK_MS);
    phone.restart();
    await expectToFinish(phone);
    expect(phone.wire.ranges.pop()).toBe(`bytes=${PART_BYTES}-`);
  });

  test('an expired address is replaced, and no byte is lost', async () => {
    const phone = await phonePartWay();
    phone.wire.refuseNext(403);
    phone.wire.cut();
    await expectToFinish(phone);
    expect(phone.wire.ranges.pop()).toBe(`bytes=${PART_BYTES}-`);
  });

  test('a file that changed on the server starts again', async () => {
    const phone = await phonePartWay();
    phone.itemNamed(MOVIE).revision = 2;
    phone.wire.cut();
    await expectToFinish(phone);
    expect(phone.wire.ranges).toEqual(['bytes=0-', 'bytes=0-']);
  });

  test('a download waits for a server that is away, and does not fail', async () => {
    const phone = await phonePartWay();
    phone.server.fail('unreachable');
    phone.wire.cut();
    await settle(10 * AMPLE_MS);
    expect(wordsOn(phone)).toBe('Waiting for your server · 12 KB of 48 KB');
    phone.server.recover();
    await expectToFinish(phone);
  });

  test("a refused download fails with the server's reason, and can be retried", async () => {
    const phone = await createDownloadingPhone();
    phone.server.fail(404, {
      only: 'POST /downloads/:id',
      message: 'The file is missing.',
    });
    await phone.download([MOVIE]);
    expect(wordsOn(phone)).toBe('The file is missing.');
    phone.server.recover();
    phone.services.downloads.resume([phone.downloadOf(MOVIE)]);
    await expectToFinish(phone);
  });

  test('deleting a running download leaves no file', async () => {
    const { services, platform } = await phonePartWay();
    services.downloads.remove(services.downloads.all());
    await settle(AMPLE_MS);
    expect(services.downloads.all()).toEqual([]);
    expect(platform.files.contents.size).toBe(0);
  });

  test('a download whose file has gone no longer says that it is done', async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    phone.platform.files.contents.clear();
    phone.restart();
    await settle();
    expect(phone.states()).toEqual(['failed']);
  });
});

describe('preparing', () => {
  test('its progress shows', async () => {
    const phone = await createDownloadingPhone();
    phone.itemNamed(MOVIE).preparedFraction = 0.4;
    await phone.download([MOVIE], { quality: '480p' });
    expect(wordsOn(phone)).toBe('Preparing · 40%');
  });

  test('the server is told when the file is no longer needed', async () => {
    const phone = await createDownloadingPhone();
    phone.itemNamed(MOVIE).preparedFraction = 0.4;
    await phone.download([MOVIE], { quality: '480p' });
    phone.itemNamed(MOVIE).preparedFraction = 1;
    await expectToFinish(phone);
    expect(
      phone.server.requestsTo('DELETE /downloads/prepared/:id'),
    ).toHaveLength(1);
  });
});

describe('mobile data', () => {
  test('an item stays queued and says why, until cellular downloads are allowed', async () => {
    const phone = await createDownloadingPhone();
    phone.platform.network.change('cellular');
    await phone.download([MOVIE]);
    expect(wordsOn(phone)).toBe('Waiting for Wi-Fi');
    expect(phone.wire.ranges).toEqual([]);
    phone.services.settings.set('cellularDownloads', true);
    await expectToFinish(phone);
  });

  test('a running download stops when Wi-Fi drops, and goes on when it is back', async () => {
    const phone = await phonePartWay();
    phone.platform.network.change('cellular');
    await settle(AMPLE_MS);
    expect(wordsOn(phone)).toBe('Waiting for Wi-Fi · 12 KB of 48 KB');
    phone.platform.network.change('wifi');
    await expectToFinish(phone);
  });

  test('on iOS the system is told to hold a transfer back, and the app does not cancel it', async () => {
    const options = iPhone();
    const start = jest.spyOn(options.platform.transfers, 'start');
    const phone = await phonePartWay(options);
    phone.platform.network.change('cellular');
    await expectToFinish(phone);
    expect(start.mock.calls).toEqual([
      [expect.objectContaining({ allowCellular: false })],
    ]);
  });

  test('on iOS, turning cellular downloads off stops a transfer that was allowed them', async () => {
    const phone = await createDownloadingPhone(iPhone());
    phone.platform.network.change('cellular');
    phone.services.settings.set('cellularDownloads', true);
    phone.queue([MOVIE]);
    await settle(CHUNK_MS);
    phone.services.settings.set('cellularDownloads', false);
    await settle(AMPLE_MS);
    expect(phone.states()).toEqual(['queued']);
  });
});

describe('storage', () => {
  test('a download that will not fit fails before it starts', async () => {
    const phone = await createDownloadingPhone();
    phone.platform.files.capacityBytes = 10_000;
    await phone.download([MOVIE]);
    expect(wordsOn(phone)).toBe('Not enough storage');
    expect(phone.wire.ranges).toEqual([]);
  });

  test('a file that has no hope of fitting fails without waiting to be prepared', async () => {
    const phone = await createDownloadingPhone();
    phone.itemNamed(MOVIE).preparedFraction = 0;
    phone.platform.files.capacityBytes = 10_000;
    await phone.download([MOVIE]);
    expect(wordsOn(phone)).toBe('Not enough storage');
  });

  test('a disk that fills up fails the download, which finishes once there is room', async () => {
    const phone = await phonePartWay();
    phone.platform.files.capacityBytes = 20_000;
    await settle(AMPLE_MS);
    expect(wordsOn(phone)).toBe('Not enough storage');
    phone.platform.files.capacityBytes = 64e9;
    phone.services.downloads.resume([phone.downloadOf(MOVIE)]);
    await expectToFinish(phone);
  });
});

describe('the background', () => {
  test.each([
    ['Android runs three', () => ({}), 3],
    ['iOS starts all that are ready', iPhone, 5],
  ])('%s at once', async (_, options, count) => {
    const phone = await createDownloadingPhone(options());
    phone.queue(FIVE);
    await settle(CHUNK_MS);
    expect(phone.wire.ranges).toHaveLength(count);
  });

  test('the ongoing notice shows for as long as a download runs', async () => {
    const { platform } = await phonePartWay();
    expect(platform.notifications.ongoing.body).toBe('1 item to go');
    await settle(AMPLE_MS);
    expect(platform.notifications.ongoing).toBeNull();
  });

  test('the notice outlasts a short loss of Wi-Fi, but not a long one', async () => {
    const { platform } = await phonePartWay();
    platform.network.change('none');
    await settle(5 * 60_000);
    expect(platform.notifications.ongoing.body).toBe('Waiting to carry on');
    await settle(15 * 60_000);
    expect(platform.notifications.ongoing).toBeNull();
  });

  test('a season gives one alert', async () => {
    const phone = await createDownloadingPhone();
    await phone.download(SEASON, { title: 'Season 1' });
    expect(phone.platform.notifications.shown.map(alert => alert.body)).toEqual(
      ['Season 1 is ready to play offline.'],
    );
  });

  test('a download finishes with no alert when notifications are denied', async () => {
    const phone = await createDownloadingPhone();
    phone.platform.notifications.isAllowed = false;
    await phone.download([MOVIE]);
    expect(phone.states()).toEqual(['done']);
    expect(phone.platform.notifications.shown).toEqual([]);
  });

  test('a queue goes on after its profile has locked', async () => {
    const phone = await createDownloadingPhone();
    phone.queue(FIVE);
    phone.services.profiles.close();
    await settle(AMPLE_MS);
    expect(phone.platform.notifications.shown).toHaveLength(1);
  });
});
