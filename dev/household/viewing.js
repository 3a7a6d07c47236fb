import { libraryQuery } from '../../contract/library';
import { FavoritesService } from '../../server/src/favorites/favorites.service';
import { LibraryService } from '../../server/src/library/library.service';
import { ProgressService } from '../../server/src/progress/progress.service';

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

export default async function addViewing({ app, viewerOf }) {
  const robin = viewerOf('Robin');

  async function idOf(kind, title) {
    const page = libraryQuery.parse({ kind, limit: 200 });
    const { items } = await app.get(LibraryService).page(robin, page);
    return items.find(item => item.title === title).id;
  }

  for (const [kind, title, positionSec] of HALF_WATCHED) {
    const itemId = await idOf(kind, title);
    await app
      .get(ProgressService)
      .report(robin, { itemId, positionSec, updatedAt: new Date() });
  }
  for (const [kind, title] of FAVORITES) {
    await app.get(FavoritesService).add(robin, await idOf(kind, title));
  }
}
