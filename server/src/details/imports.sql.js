import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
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
function withImports(origins, said = []) {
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

const columnsOf = said => ({
  artwork: Object.assign({}, ...said.map(each => each.artwork).reverse()),
  addedAt: min(compact(said.map(each => each.addedAt))),
});

/** Resolves to the ids of the items whose pictures have changed. */
async function layPicturesAndDates(db, rows) {
  const changed = await db.many(sql`
    update items i set imported_artwork = laid.artwork, added_at = laid.added_at,
      own_added_at = nullif(laid.own_added_at, laid.added_at)
    from (
      select id, said.artwork, own.added_at as own_added_at,
        least(own.added_at, said."addedAt") as added_at,
        said.artwork <> imported_artwork as has_new_pictures
      from json_to_recordset(${JSON.stringify(rows)})
        as said (id uuid, artwork jsonb, "addedAt" timestamptz)
      join items using (id), coalesce(own_added_at, items.added_at) own (added_at)
    ) laid
    where i.id = laid.id and (has_new_pictures or i.added_at <> laid.added_at)
    returning i.id, has_new_pictures`);
  return changed.filter(row => row.hasNewPictures).map(row => row.id);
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
  await reviseItems(db, sql`id = any(${itemIds})`, ({ id, origins }) => ({
    origins: withImports(origins, saidOf[id]),
  }));
  const repicturedIds = await layPicturesAndDates(
    db,
    itemIds.map(id => ({ id, ...columnsOf(saidOf[id] ?? []) })),
  );
  if (repicturedIds.length > 0) {
    await prepareArtworkAgain(db, repicturedIds);
  }
}
