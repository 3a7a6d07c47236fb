import { MAX_PAGE_SIZE } from '../../contract/fields';
import { libraryQuery } from '../../contract/library';
import { LibraryService } from '../../server/src/library/library.service';

/** The sample library's items of one kind, by title. */
export async function itemsOf(app, viewer, kind) {
  const query = libraryQuery.parse({ kind, limit: MAX_PAGE_SIZE });
  const { items } = await app.get(LibraryService).page(viewer, query);
  return items;
}
