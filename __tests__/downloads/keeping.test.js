import { HOME_URL } from '../../test/app/createTestServices';
import {
  AMPLE_MS,
  CHUNK_MS,
  createDownloadingPhone,
} from '../../test/app/downloading';
import { settle } from '../../test/app/watch';

const MOVIE = 'Harbour Lights';
const ALBUM = ['Morning', 'Noon', 'Dusk'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openProfile({ profiles, session }, name, pin) {
  return profiles.open(
    session.get().profiles.find(profile => profile.name === name),
    pin,
  );
}

describe('keeping and deleting', () => {
  test('deleting a playlist keeps a track that was also downloaded by itself', async () => {
    const phone = await createDownloadingPhone();
    const { downloads } = phone.services;
    await phone.download(['Noon']);
    await phone.download(ALBUM, {
      playlist: { id: 'p1', name: 'Supper', itemIds: [] },
    });
    await downloads.remove(downloads.all(), 'p1');
    expect(downloads.all().map(({ item }) => item.title)).toEqual(['Noon']);
  });

  test("an album's picture is kept once, until its last track goes", async () => {
    const phone = await createDownloadingPhone();
    const { downloads } = phone.services;
    const pictures = () =>
      [...phone.platform.files.contents.keys()].filter(path =>
        path.includes('picture'),
      );
    ALBUM.forEach(
      title => (phone.itemNamed(title).artworkUrl = 'artwork/cover'),
    );
    await phone.download(ALBUM);
    await downloads.remove(downloads.all().slice(1));
    expect(pictures()).toHaveLength(1);
    await downloads.remove(downloads.all());
    expect(pictures()).toHaveLength(0);
  });

  test("one profile never sees another's downloads", async () => {
    const { services, download, itemNamed } = await createDownloadingPhone();
    await download([MOVIE]);
    await openProfile(services, 'Sam');
    expect(services.downloads.all()).toEqual([]);
    expect(services.downloads.canPlay(itemNamed(MOVIE).id)).toBe(false);
  });

  test("what the owner puts past a profile's limit is deleted on reconnecting", async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE, 'Winter Post']);
    phone.itemNamed(MOVIE).isForbidden = true;
    const { downloads } = phone.restart();
    await settle();
    expect(downloads.all().map(({ item }) => item.title)).toEqual([
      'Winter Post',
    ]);
  });

  test.each([
    ['has left the library still plays', false, 'playing'],
    ["was just put past the profile's limit does not", true, 'failed'],
  ])('a download that %s', async (_, isForbidden, phase) => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    Object.assign(phone.itemNamed(MOVIE), { isForbidden });
    phone.server.fail(404, { only: 'GET /items/:id' });
    expect((await phone.watch(MOVIE)).now().phase).toBe(phase);
  });

  test('signing out removes every file, a half-fetched one too', async () => {
    const phone = await createDownloadingPhone();
    await phone.download([MOVIE]);
    phone.queue(['Winter Post']);
    await settle(2 * CHUNK_MS);
    await phone.services.pairing.signOut();
    await settle(AMPLE_MS);
    expect(phone.platform.files.contents.size).toBe(0);
    expect(
      phone.platform.keyValue.keys().filter(key => key.startsWith('servers/')),
    ).toEqual([]);
  });
});

describe('a phone that the server signed out', () => {
  async function signedOutPhone() {
    const phone = await createDownloadingPhone({ profile: 'Sam' });
    const { client, pairing, profiles } = phone.services;
    await phone.download([MOVIE]);
    Object.assign(phone.server.state, { devices: [], isPairingOpen: true });
    await expect(client.get('home')).rejects.toMatchObject({ status: 401 });

    async function pairAgain() {
      await pairing.pair(await pairing.lookUp([HOME_URL]));
      await profiles.refresh();
      await settle();
    }
    return { ...phone, pairAgain };
  }

  test('has its downloads once it pairs again', async () => {
    const phone = await signedOutPhone();
    await phone.pairAgain();
    await openProfile(phone.services, 'Sam');
    expect(phone.isServersFile(MOVIE)).toBe(true);
  });

  test('removes those of a profile that was deleted meanwhile', async () => {
    const phone = await signedOutPhone();
    phone.server.state.profiles.pop();
    await phone.pairAgain();
    expect(phone.platform.files.contents.size).toBe(0);
  });
});
