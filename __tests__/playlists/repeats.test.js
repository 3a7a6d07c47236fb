import {
  createPlaylist,
  deletePlaylist,
  fetchPlaylist,
} from '../../src/api/playlists';
import {
  playlistViewKey,
  shownPlaylistOf,
} from '../../src/playlists/createPlaylists';
import { adding } from '../../src/playlists/playlistEdits';
import {
  createTestServices,
  HOME_URL,
} from '../../test/app/createTestServices';
import { serverWithPlaylist } from '../../test/app/withPlaylist';

async function createPhone() {
  const home = serverWithPlaylist('Morning');
  const { server, playlist } = home;
  const { services, hosts } = await createTestServices(home);

  /** The next change to a playlist reaches the server through `deliver`. */
  function tamperOnce(deliver) {
    hosts.set(HOME_URL, {
      handle(request) {
        if (request.method === 'GET' || !request.path.includes('playlists')) {
          return server.handle(request);
        }
        hosts.set(HOME_URL, server);
        return deliver(() => server.handle(request));
      },
    });
  }

  return {
    ...home,
    ...services,
    doubleNextCall: () => tamperOnce(send => send().then(send)),
    loseNextAnswer: () => tamperOnce(send => send().then(() => null)),
    loseNextCall: () => tamperOnce(async () => null),
    addNoon: options =>
      services.playlists.change(
        playlist.id,
        adding([home.itemNamed('Noon').id]),
        options,
      ),
  };
}

test('a save that reaches the server twice adds its entries once', async () => {
  const phone = await createPhone();
  phone.doubleNextCall();
  await phone.addNoon();
  expect(phone.storedTitles()).toEqual(['Morning', 'Noon']);
});

test('a save that never arrived is made when the user tries again', async () => {
  const phone = await createPhone();
  phone.loseNextCall();
  await expect(phone.addNoon()).rejects.toThrow('cut off');
  await phone.addNoon();
  expect(phone.storedTitles()).toEqual(['Morning', 'Noon']);
});

describe('after a save whose answer was lost', () => {
  let phone;
  beforeEach(async () => {
    phone = await createPhone();
    phone.loseNextAnswer();
    await phone.addNoon().catch(() => {});
  });

  test('trying again adds nothing, whatever another phone has added', async () => {
    phone.addFromAnotherPhone('Dusk');
    await phone.addNoon();
    expect(phone.storedTitles()).toEqual(['Morning', 'Noon', 'Dusk']);
  });

  test('trying again adds nothing, though the server has restarted', async () => {
    phone.server.state.answers = {};
    await phone.addNoon();
    expect(phone.storedTitles()).toEqual(['Morning', 'Noon']);
  });

  test('the track can still be added twice on purpose', async () => {
    await phone.addNoon({ isOnPurpose: true });
    expect(phone.storedTitles()).toEqual(['Morning', 'Noon', 'Noon']);
  });
});

test('creating a playlist again after a lost answer makes one', async () => {
  const { client, server, loseNextAnswer } = await createPhone();
  const create = () => createPlaylist(client, { name: 'Supper' });
  loseNextAnswer();
  await create().catch(create);
  expect(server.state.playlists.map(({ name }) => name)).toEqual([
    'Supper',
    'Evening',
  ]);
});

test('two playlists of one name can be made on purpose', async () => {
  const { client, server } = await createPhone();
  await createPlaylist(client, { name: 'Supper' });
  await createPlaylist(client, { name: 'Supper' });
  expect(server.state.playlists).toHaveLength(3);
});

test('deleting a playlist again after a lost answer is no failure', async () => {
  const { client, playlist, loseNextAnswer } = await createPhone();
  const remove = () => deletePlaylist(client, playlist.id);
  loseNextAnswer();
  await expect(remove().catch(remove)).resolves.toBeUndefined();
});

test("another phone's change shows, though the server's clock has gone back", async () => {
  const { client, views, playlists, playlist, addNoon } = await createPhone();
  const { id } = playlist;
  views.write(playlistViewKey(id), await fetchPlaylist(client, id));
  await addNoon();
  const loaded = { name: 'Late', updatedAt: '2020-05-01T20:00:00.000Z' };
  expect(shownPlaylistOf(loaded, playlists.drafts.get()[id])).toBe(loaded);
});
