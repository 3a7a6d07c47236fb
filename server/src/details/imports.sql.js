import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sql from 'sql-template-tag';
import { isCatalogue } from '../../../contract/wording/importProducts';
import { strictestRating } from '../reading/ageRatings';
import { statedDetails } from '../reading/statedDetails';
import { reviseItems } from './details.sql';

// `said` is what each import says of one item, the newest import first.

/** The newest import wins each detail, except that the strictest rating stands. */
function originOf(said) {
  const details = said.map(each => each.details);
  return statedDetails(strictestRating(details), ...details);
}

/**
 * The catalogue is an origin of its own, since it is weaker than the file. So are the
 * title and year of a work that the owner picked from it, since they are stronger.
 */
function withImports(origins, said) {
  const [byCatalogue, byServers] = partition(said, each =>
    isCatalogue(each.product),
  );
  const pick = byCatalogue[0]?.details.pick;
  return {
    ...omit(origins, 'catalogue', 'pick', 'import'),
    ...(pick && { pick }),
    ...(byCatalogue.length > 0 && { catalogue: originOf(byCatalogue) }),
    ...(byServers.length > 0 && { import: originOf(byServers) }),
  };
}

const artworkOf = said =>
  Object.assign({}, ...said.map(each => each.artwork).reverse());

/** The earliest date counts. The item's own is kept while it is not that one. */
function datesOf(item, said) {
  const own = item.ownAddedAt ?? item.addedAt;
  const addedAt = min([own, ...said.map(each => each.addedAt)]);
  return { addedAt, ownAddedAt: addedAt === own ? null : own };
}

/** Drops the items' placeholders, and has the step that makes them run again. */
async function prepareArtworkAgain(db, itemIds) {
  await db.run(sql`
    update items set thumbhash = null, thumbhash_of = null
    where id = any(${itemIds}) and thumbhash_of is not null`);
  await db.run(sql`
    update files f set pending = pending || '{artwork}'
    from versions v join items i on i.id = v.item_id
    where f.version_id = v.id and not pending @> '{artwork}'
      and (i.id = any(${itemIds}) or i.parent_id = any(${itemIds}))`);
}

/**
 * Gives items the details, pictures and date that `imported_details` now has for
 * them, or takes those away. It needs `lockAllDetails`.
 */
export async function layImports(db, itemIds) {
  const rows = await db.many(sql`
    select d.item_id, d.details, d.artwork, d.added_at, imports.product
    from imported_details d join imports on imports.id = d.import_id
    where d.item_id = any(${itemIds}) order by imports.created_at desc`);
  const saidOf = groupBy(rows, 'itemId');
  const repicturedIds = [];
  const changesOf = item => {
    const said = saidOf[item.id] ?? [];
    const importedArtwork = artworkOf(said);
    if (!isEqual(importedArtwork, item.importedArtwork)) {
      repicturedIds.push(item.id);
    }
    const origins = withImports(item.origins, said);
    return { origins, importedArtwork, ...datesOf(item, said) };
  };
  const fields = ['importedArtwork', 'addedAt', 'ownAddedAt'];
  await reviseItems(db, sql`id = any(${itemIds})`, changesOf, fields);
  if (repicturedIds.length > 0) {
    await prepareArtworkAgain(db, repicturedIds);
  }
}
