import { fetchPlaylist } from '../../src/api/playlists';
import { playlistViewKey } from '../../src/playlists/createPlaylists';
import { adding, moving, renaming } from '../../src/playlists/playlistEdits';
import { createTestServices } from '../../test/app/createTestServices';
import { serverWithPlaylist } from '../../test/app/withPlaylist';

/** A phone that has seen the playlist. */
async function phoneWith(...titles) {
  const home = serverWithPlaylist(...titles);
  const { id } = home.playlist;
  const { client, views, playlists } = (await createTestServices(home))
    .services;
  const seen = await fetchPlaylist(client, id);
  views.write(playlistViewKey(id), seen);
  return { ...home, seen, change: edit => playlists.change(id, edit) };
}

test('a move on a stale phone keeps what another phone added', async () => {
  const phone = await phoneWith('Morning', 'Noon');
  phone.addFromAnotherPhone('Dusk');
  await phone.change(moving(phone.seen.itemIds, 1, 0));
  expect(phone.storedTitles()).toEqual(['Noon', 'Morning', 'Dusk']);
});

test('a new name from a stale phone keeps what another phone added', async () => {
  const phone = await phoneWith('Morning');
  phone.addFromAnotherPhone('Dusk');
  await phone.change(renaming('Late'));
  expect([phone.playlist.name, ...phone.storedTitles()]).toEqual([
    'Late',
    'Morning',
    'Dusk',
  ]);
});

test('edits in quick succession are each saved once, in order', async () => {
  const phone = await phoneWith();
  const add = title => phone.change(adding([phone.itemNamed(title).id]));
  await Promise.all(['Dusk', 'Noon', 'Dusk'].map(add));
  expect(phone.storedTitles()).toEqual(['Dusk', 'Noon', 'Dusk']);
});
