import { makePlaylist } from '../../dev/fake/playlists';
import { createFakeServer } from '../../dev/fakeServer';

/**
 * A fake server on which the owner has the playlist "Evening" of these titles.
 * `storedTitles()` gives what it holds now.
 */
export function serverWithPlaylist(...titles) {
  const server = createFakeServer();
  const { items, profiles, playlists } = server.state;
  const itemNamed = title => items.find(item => item.title === title);
  const playlist = makePlaylist({
    name: 'Evening',
    profileId: profiles[0].id,
    itemIds: titles.map(title => itemNamed(title).id),
  });
  playlists.push(playlist);

  const storedTitles = ({ itemIds } = playlist) =>
    itemIds.map(id => items.find(item => item.id === id).title);

  function addFromAnotherPhone(title) {
    playlist.itemIds = [...playlist.itemIds, itemNamed(title).id];
    playlist.updatedAt = new Date(
      Date.parse(playlist.updatedAt) + 1,
    ).toISOString();
  }

  return { server, playlist, itemNamed, storedTitles, addFromAnotherPhone };
}
