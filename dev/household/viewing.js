import { FavoritesService } from '../../server/src/favorites/favorites.service';
import { ProgressService } from '../../server/src/progress/progress.service';
import { itemsOf } from './itemsOf';

const HALF_WATCHED = [
  ['episode', 'Slack Water', 70],
  ['movie', 'The Keeper of Skerry Point', 8 * 60],
];

const FAVORITES = [
  ['movie', 'Salt and Saffron Road'],
  ['series', 'The Gullhaven Files'],
  ['album', 'Low Water Letters'],
  ['movie', 'Afterglow District'],
];

export async function addViewing(app, owner) {
  async function idOf(kind, title) {
    const items = await itemsOf(app, owner, kind);
    return items.find(item => item.title === title).id;
  }

  for (const [kind, title, positionSec] of HALF_WATCHED) {
    const itemId = await idOf(kind, title);
    await app
      .get(ProgressService)
      .report(owner, { itemId, positionSec, updatedAt: new Date() });
  }
  for (const [kind, title] of FAVORITES) {
    await app.get(FavoritesService).add(owner, await idOf(kind, title));
  }
}
