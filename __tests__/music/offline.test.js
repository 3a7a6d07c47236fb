import { currentItemOf } from '../../src/playback/audio/queue';
import { createDownloadingPhone } from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

const ALBUM = ['Morning', 'Noon', 'Dusk'];
const CANNOT_REACH = expect.stringMatching(/^You're offline/);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function phoneWith(downloadedTitles) {
  const phone = await createDownloadingPhone();
  const { music } = phone.services;
  const { audio, network } = phone.platform;
  const notices = [];
  music.onNotice(notice => notices.push(notice));
  await phone.download(downloadedTitles);

  const thenSettle =
    action =>
    (...args) => {
      action(...args);
      return settle();
    };
  return {
    ...phone,
    notices,
    play: thenSettle((titles, options) =>
      music.play(titles.map(phone.itemNamed), options),
    ),
    next: thenSettle(music.next),
    previous: thenSettle(music.previous),
    finishTrack: thenSettle(audio.finishTrack),
    failTrack: thenSettle(() => audio.emit({ type: 'error' })),
    goOffline: thenSettle(() => network.change('none')),
    shown: () => currentItemOf(music.state.get())?.title,
    heard() {
      const { tracks, index, state } = audio.describe();
      return state === 'playing' ? tracks[index].title : null;
    },
  };
}

async function offlinePhoneWith(downloadedTitles) {
  const phone = await phoneWith(downloadedTitles);
  await phone.goOffline();
  return phone;
}

describe('offline, with the middle of an album not downloaded', () => {
  let phone;
  beforeEach(async () => {
    phone = await offlinePhoneWith(['Morning', 'Dusk']);
  });

  test('the album plays on past it', async () => {
    await phone.play(ALBUM);
    await phone.finishTrack();
    expect([phone.heard(), phone.shown()]).toEqual(['Dusk', 'Dusk']);
  });

  test('Next passes over it', async () => {
    await phone.play(ALBUM);
    await phone.next();
    expect([phone.heard(), phone.notices]).toEqual(['Dusk', []]);
  });

  test('Previous passes over it', async () => {
    await phone.play(ALBUM, { index: 2 });
    await phone.previous();
    expect(phone.heard()).toBe('Morning');
  });

  test('a tap on it plays the next download, and says why', async () => {
    await phone.play(ALBUM, { index: 1 });
    expect(phone.heard()).toBe('Dusk');
    expect(phone.notices).toEqual(["Skipped “Noon”. It isn't downloaded."]);
  });
});

test('offline, a tap on music that is not downloaded leaves the queue playing', async () => {
  const phone = await offlinePhoneWith(['Morning']);
  await phone.play(['Morning']);
  await phone.play(['Noon', 'Dusk']);
  expect([phone.heard(), phone.notices]).toEqual(['Morning', [CANNOT_REACH]]);
});

test('a queue that loses its server carries on with the downloads', async () => {
  const phone = await phoneWith(['Dusk']);
  await phone.play(ALBUM);
  await phone.goOffline();
  await phone.failTrack();
  expect(phone.heard()).toBe('Dusk');
});

test('the tracks that were passed over play again once the server is back', async () => {
  const phone = await offlinePhoneWith(['Morning', 'Dusk']);
  await phone.play(ALBUM);
  phone.platform.network.change('wifi');
  await settle();
  await phone.finishTrack();
  expect(phone.heard()).toBe('Noon');
});

test('offline, a download that the phone cannot read is skipped as that', async () => {
  const phone = await offlinePhoneWith(ALBUM);
  await phone.play(ALBUM);
  await phone.failTrack();
  await phone.failTrack();
  expect(phone.heard()).toBe('Noon');
  expect(phone.notices).toEqual([
    "Skipped “Morning”. This phone couldn't read it.",
  ]);
});

test('a download does not wait for a slow server', async () => {
  const phone = await phoneWith(['Morning']);
  phone.server.fail('slow');
  await phone.play(ALBUM);
  expect(phone.heard()).toBe('Morning');
});

test('Next goes from one download to another while the server is slow', async () => {
  const phone = await phoneWith(['Morning', 'Noon']);
  phone.server.fail('slow');
  await phone.play(ALBUM);
  await phone.next();
  expect(phone.heard()).toBe('Noon');
});

test('a queued track whose download is deleted comes from the server', async () => {
  const phone = await phoneWith(ALBUM);
  await phone.play(ALBUM);
  await phone.services.downloads.remove([phone.downloadOf('Noon')]);
  await phone.next();
  expect(phone.platform.audio.describe().tracks[1].url).toMatch(/^http/);
});

describe.each([
  ['a switch of profile', ({ profiles }) => profiles.close()],
  ['a 401', async ({ session }) => session.revoke(await session.readToken())],
  ['signing out', ({ pairing }) => pairing.signOut()],
])('%s', (_, leave) => {
  test('silences a download that is playing', async () => {
    const phone = await offlinePhoneWith(ALBUM);
    await phone.play(ALBUM);
    phone.platform.audio.playTo(8);
    await leave(phone.services);
    await settle();
    expect([phone.heard(), phone.shown()]).toEqual([null, undefined]);
  });
});
