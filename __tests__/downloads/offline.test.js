import { groupDownloads } from '../../src/lib/downloadGroups';
import {
  AMPLE_MS,
  CHUNK_MS,
  createDownloadingPhone,
} from '../../test/app/downloading';
import { settle, subtitleTrack } from '../../test/app/watch';

const MOVIE = 'Harbour Lights';
const ALBUM = ['Morning', 'Noon', 'Dusk'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const titlesOf = items => items.map(item => item.title);

async function goOffline({ server, platform }) {
  server.fail('unreachable');
  platform.network.change('none');
  await settle();
}

describe('playing', () => {
  test('a download plays from the phone even when the server is there', async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    const { now } = await phone.watch(MOVIE);
    expect(now().media.url).toMatch(/^file:/);
    expect(phone.bodiesOf('POST /playback/:id')).toEqual([]);
  });

  test("it is found after an update moves the app's folder", async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    phone.platform.files.urlOf = path => `file:///moved/${path}`;
    const { downloads } = phone.restart();
    expect(downloads.mediaUrlOf(phone.itemNamed(MOVIE).id)).toBe(
      `file:///moved/${phone.downloadOf(MOVIE).localPath}`,
    );
  });

  test('embedded and external subtitles can both be chosen with the server off', async () => {
    const phone = await createDownloadingPhone();
    phone.itemNamed(MOVIE).subtitleTracks = [
      subtitleTrack('2', 'fr', 'French'),
      subtitleTrack('x1', 'en', 'English', { external: true }),
    ];
    await phone.download([MOVIE]);
    await goOffline(phone);
    const { now, player } = await phone.watch(MOVIE);
    const lines = [];
    for (const track of now().stream.subtitleTracks) {
      player.chooseSubtitle(track);
      await settle();
      lines.push(now().cues[0].text);
    }
    expect(lines).toEqual(['A line in French', 'A line in English']);
  });

  test('a download is not done while its subtitles have yet to arrive', async () => {
    const phone = await createDownloadingPhone();
    phone.itemNamed(MOVIE).subtitleTracks = [
      subtitleTrack('2', 'fr', 'French'),
    ];
    phone.server.fail('slow', { only: 'GET /subtitles/:itemId/:trackId.json' });
    await phone.download([MOVIE]);
    expect(phone.states()).toEqual(['downloading']);
  });

  test('an episode comes in the language that the viewer chose for its series', async () => {
    const phone = await createDownloadingPhone();
    const english = { id: '1', lang: 'en', isDefault: true };
    phone.itemNamed('Arrival').audioTracks = [english, { id: '2', lang: 'fr' }];
    phone.itemNamed('Low Tide').audioTracks = [
      english,
      { id: '2', lang: 'de' },
      { id: '3', lang: 'fr' },
    ];
    const first = await phone.watch('Arrival');
    await first.player.chooseAudio(first.now().stream.audioTracks[1]);
    first.leave();
    await phone.download(['Low Tide']);
    const { now } = await phone.watch('Low Tide');
    expect(now().stream.audioTracks).toEqual([{ id: '3', lang: 'fr' }]);
  });

  test('offline, the next episode follows only if it is downloaded', async () => {
    const phone = await createDownloadingPhone();
    await phone.download(['Arrival', 'Low Tide']);
    await goOffline(phone);
    const { now, upNext, showPicture } = await phone.watch('Arrival');
    upNext.playNext();
    await showPicture();
    expect(now()).toMatchObject({
      phase: 'playing',
      item: { title: 'Low Tide', next: null },
    });
  });

  test('offline, it resumes where it was left online', async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    await phone.services.progress.report({
      itemId: phone.itemNamed(MOVIE).id,
      positionSec: 1200,
    });
    await goOffline(phone);
    expect((await phone.watch(MOVIE)).now().media.startSec).toBe(1200);
  });

  test('a place reached offline is still there after reconnecting and leaving again', async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    await goOffline(phone);
    await phone.services.progress.report({
      itemId: phone.itemNamed(MOVIE).id,
      positionSec: 600,
    });
    phone.server.recover();
    phone.platform.network.change('wifi');
    await settle();
    await goOffline(phone);
    expect((await phone.watch(MOVIE)).now().media.startSec).toBe(600);
  });

  test('a downloaded album plays with the server off', async () => {
    const phone = await createDownloadingPhone();
    const setQueue = jest.spyOn(phone.platform.audio, 'setQueue');
    await phone.download(ALBUM);
    await goOffline(phone);
    phone.services.music.play(ALBUM.map(phone.itemNamed));
    await settle();
    const [tracks] = setQueue.mock.lastCall;
    expect(tracks.map(track => track.url)).toEqual(
      ALBUM.map(() => expect.stringMatching(/^file:/)),
    );
  });
});

describe('order', () => {
  async function phoneWhereFirstArrivesLast(titles, selectionOf) {
    const phone = await createDownloadingPhone();
    Object.assign(phone.itemNamed('Noon'), { discNo: 1, trackNo: 10 });
    Object.assign(phone.itemNamed('Dusk'), { discNo: 2, trackNo: 1 });
    Object.assign(phone.itemNamed('Morning'), {
      discNo: 1,
      trackNo: 2,
      sizeBytes: 200_000,
    });
    phone.queue(titles, selectionOf?.(phone));
    await settle(20 * CHUNK_MS);
    expect(phone.downloadOf('Morning').state).toBe('downloading');
    await settle(AMPLE_MS);
    await goOffline(phone);
    return { ...phone, downloads: phone.restart().downloads };
  }

  test('an album keeps disc and track order, however its tracks arrived', async () => {
    const phone = await phoneWhereFirstArrivesLast(['Dusk', 'Noon', 'Morning']);
    const album = await phone.downloads.fetchItem(
      phone.itemNamed('Two Halves').id,
    );
    expect(titlesOf(album.children)).toEqual(ALBUM);
  });

  test('a playlist keeps its stored order, repeats included', async () => {
    const order = ['Morning', 'Dusk', 'Noon', 'Dusk'];
    const { downloads } = await phoneWhereFirstArrivesLast(
      ALBUM,
      ({ itemNamed }) => ({
        playlist: {
          id: 'p1',
          name: 'Supper',
          itemIds: order.map(title => itemNamed(title).id),
        },
      }),
    );
    const [{ playlist }] = groupDownloads(
      downloads.all(),
      downloads.playlistOf,
    );
    expect(titlesOf(await downloads.lookUpItems(playlist.itemIds))).toEqual(
      order,
    );
  });
});

test('a download made a favorite offline is still one after reconnecting', async () => {
  const phone = await createDownloadingPhone();
  const { downloads, favorites } = phone.services;
  const { id } = phone.itemNamed(MOVIE);
  await phone.download([MOVIE]);
  await goOffline(phone);
  await favorites.save(id, true);
  downloads.noteMarks(id, { isFavorite: true });
  phone.server.recover();
  phone.platform.network.change('wifi');
  await settle();
  expect(downloads.itemOf(id).isFavorite).toBe(true);
});
