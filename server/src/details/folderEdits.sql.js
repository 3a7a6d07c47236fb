import difference from 'lodash/difference';
import sql from 'sql-template-tag';
import { carriedAfterMove, foldersDownTo, likelyNewName } from './folderEdits';

/** Resolves to a function that gives the corrected folders around `{ sourceId, folder }`. */
export async function loadFolderEdits(db) {
  const rows = await db.many(
    sql`select source_id, folder, edits from folder_edits`,
  );
  const byPlace = new Map(rows.map(row => [row.sourceId + row.folder, row]));
  return ({ sourceId, folder }) =>
    foldersDownTo(folder).flatMap(each => byPlace.get(sourceId + each) ?? []);
}

/**
 * In each move, `from` is an item as it was and `to` is its new place. Resolves to a
 * map from each item's id to what it carries now. A folder that an item has left
 * notes the name that it may have now.
 */
export async function carryFolderEdits(db, moves) {
  const foldersAround = await loadFolderEdits(db);
  const carriedOf = new Map();
  const newNameOf = new Map();
  for (const { from, to } of moves) {
    const [before, after] = [foldersAround(from), foldersAround(to)];
    carriedOf.set(from.id, carriedAfterMove(from.carriedEdits, before, after));
    for (const left of difference(before, after)) {
      const newName = likelyNewName(left.folder, from, to);
      if (newName !== null) {
        newNameOf.set(left, newName);
      }
    }
  }
  for (const [{ sourceId, folder }, newName] of newNameOf) {
    await db.run(sql`
      update folder_edits set renamed_to = ${newName}
      where source_id = ${sourceId} and folder = ${folder}`);
  }
  return carriedOf;
}
