import { makeItem } from '../../dev/fake/seed';
import { fetchPlaylist } from '../../src/api/playlists';
import { playlistTarget } from '../../src/components/downloadControls/targets';
import { createTestServices } from '../../test/app/createTestServices';
import { serverWithPlaylist } from '../../test/app/withPlaylist';

test('a download does not wait for a station far down the playlist', async () => {
  const { server, playlist, itemNamed } = serverWithPlaylist(
    ...Array(100).fill('Noon'),
  );
  const station = makeItem({ kind: 'radio', isLive: true });
  server.state.items.push(station);
  playlist.itemIds.push(station.id);
  const { client } = (await createTestServices({ server })).services;

  const target = playlistTarget(await fetchPlaylist(client, playlist.id));
  expect(target.itemIds).toEqual([itemNamed('Noon').id]);
});
