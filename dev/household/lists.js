import { pageQuery } from '../../contract/fields';
import { FavoritesService } from '../../server/src/favorites/favorites.service';
import { HistoryService } from '../../server/src/history/history.service';
import { PlaylistsService } from '../../server/src/playlists/playlists.service';
import { BUMPERS } from '../samples/catalogue/homeVideos';
import { itemsOf } from './itemsOf';

const HOUR_MS = 3600_000;
const HOURS_BETWEEN_SITTINGS = 7.3;

const isBumper = video => BUMPERS.some(({ title }) => title === video.title);

export async function addLists(app, owner) {
  const [tracks, movies, homeVideos] = await Promise.all(
    ['track', 'movie', 'homevideo'].map(kind => itemsOf(app, owner, kind)),
  );
  const openers = tracks.filter(track => track.trackNo === 1);

  const playlists = {
    'Rainy day films': movies.slice(0, 5),
    'Family evening': [
      openers[0],
      ...homeVideos.filter(video => !isBumper(video)).slice(0, 2),
      openers[1],
      movies[5],
    ],
    'Sunday morning': tracks.filter(track => track.trackNo <= 2),
  };
  const present = await app
    .get(PlaylistsService)
    .page(owner, pageQuery.parse({}));
  for (const [name, items] of Object.entries(playlists)) {
    if (!present.items.some(playlist => playlist.name === name)) {
      const itemIds = items.map(item => item.id);
      await app.get(PlaylistsService).create(owner, { name, itemIds });
    }
  }

  const played = [...playlists['Family evening'], ...openers.slice(2, 6)];
  for (const [index, { id }] of played.entries()) {
    const agoMs = (index + 1) * HOURS_BETWEEN_SITTINGS * HOUR_MS;
    await app
      .get(HistoryService)
      .record(owner, id, new Date(Date.now() - agoMs));
  }

  for (const { id } of openers.slice(0, 4)) {
    await app.get(FavoritesService).add(owner, id);
  }
}
