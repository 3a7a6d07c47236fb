import { OWNER_PIN } from '../../dev/fake/seed';
import { createFakeServer } from '../../dev/fakeServer';
import { createServerView } from '../../src/storage/createServerView';
import { AMPLE_MS, createDownloadingPhone } from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

const ALBUM = ['Morning', 'Noon', 'Dusk'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sam, who is seven, has two films on the tablet. */
async function samsTablet() {
  const server = createFakeServer();
  const [robin, sam] = server.state.profiles;
  sam.ageLimit = 7;
  const phone = await createDownloadingPhone({ server, profile: 'Sam' });
  const { client, downloads, music, profiles } = phone.services;
  await phone.download(['Harbour Lights', 'Winter Post']);

  async function browse() {
    await client.get('home');
    await settle();
  }

  return {
    ...phone,
    browse,
    rateR: title => (phone.itemNamed(title).isForbidden = true),
    downloaded: () => downloads.all().map(({ item }) => item.title),
    queued: () => music.state.get().entries.map(({ item }) => item.title),
    openRobin: () => profiles.open(robin, OWNER_PIN),
    async openSamOffline() {
      server.fail('unreachable');
      profiles.open(sam);
      await settle(AMPLE_MS);
    },
    async playAlbum() {
      music.play(ALBUM.map(phone.itemNamed));
      await settle();
    },
  };
}

describe("with the child's profile open", () => {
  test('a re-rated download goes at the next call to the server', async () => {
    const tablet = await samsTablet();
    tablet.rateR('Harbour Lights');
    await tablet.browse();
    expect(tablet.downloaded()).toEqual(['Winter Post']);
  });

  test('it goes within five minutes on a tablet that nobody touches', async () => {
    const tablet = await samsTablet();
    tablet.rateR('Harbour Lights');
    await settle(5 * 60_000);
    expect(tablet.downloaded()).toEqual(['Winter Post']);
  });

  test('it stops within ten seconds if it is playing', async () => {
    const tablet = await samsTablet();
    const viewing = await tablet.watch('Harbour Lights');
    tablet.rateR('Harbour Lights');
    tablet.server.fail(404, { only: 'PUT /progress' });
    await viewing.playTo(10);
    expect(viewing.now()).toMatchObject({ phase: 'failed', media: null });
  });

  test('another film plays on', async () => {
    const tablet = await samsTablet();
    const viewing = await tablet.watch('Winter Post');
    tablet.rateR('Harbour Lights');
    await viewing.playTo(10);
    expect(viewing.now().phase).toBe('playing');
  });

  test('a re-rated song gives way to the next', async () => {
    const tablet = await samsTablet();
    await tablet.download(ALBUM);
    await tablet.playAlbum();
    tablet.rateR('Morning');
    await tablet.browse();
    const { tracks, index } = tablet.platform.audio.describe();
    expect(tracks[index].title).toBe('Noon');
  });

  test('a screen that fails to load again does not keep showing it', async () => {
    const tablet = await samsTablet();
    const load = jest
      .fn()
      .mockResolvedValueOnce({ items: [tablet.itemNamed('Harbour Lights')] })
      .mockRejectedValue(new Error('The connection was cut'));
    const view = createServerView({ ...tablet.services, key: 'home', load });
    view.start();
    tablet.rateR('Harbour Lights');
    await tablet.browse();
    expect(view.get().data).toBeUndefined();
  });

  test('a download whose item has left the library stays', async () => {
    const tablet = await samsTablet();
    tablet.server.state.items = [];
    await settle(5 * 60_000);
    expect(tablet.downloaded()).toEqual(['Harbour Lights', 'Winter Post']);
  });
});

describe('with another profile open', () => {
  async function rateAsRobin(tablet, title) {
    await tablet.openRobin();
    tablet.rateR(title);
    await tablet.browse();
    await tablet.openSamOffline();
  }

  test("a re-rated download goes from the child's profile", async () => {
    const tablet = await samsTablet();
    await rateAsRobin(tablet, 'Harbour Lights');
    expect(tablet.downloaded()).toEqual(['Winter Post']);
  });

  test("a re-rated song leaves the child's queue, and the rest stay", async () => {
    const tablet = await samsTablet();
    await tablet.playAlbum();
    await rateAsRobin(tablet, 'Morning');
    expect(tablet.queued()).toEqual(['Noon', 'Dusk']);
  });

  test('only the cached views that show a re-rated film go, downloaded or not', async () => {
    const tablet = await samsTablet();
    const { views } = tablet.services;
    const listOf = title => ({ items: [{ ...tablet.itemNamed(title) }] });
    views.write('home', { rows: [listOf('The Long Orchard')] });
    views.write('favorites', listOf('Winter Post'));
    await rateAsRobin(tablet, 'The Long Orchard');
    expect([views.read('home'), views.read('favorites')]).toEqual([
      undefined,
      listOf('Winter Post'),
    ]);
  });
});
