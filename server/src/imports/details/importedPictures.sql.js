import sql from 'sql-template-tag';
import { lockAllDetails } from '../../details/details.sql';
import { layImports } from '../../details/imports.sql';

/** A cast that the owner has corrected keeps the portraits that it had. */
export const picturesInUse = db =>
  db.column(sql`
    select jsonb_path_query(artwork, '$.*.revision') from imported_details
    union
    select jsonb_path_query(details, '$.people[*].picture.revision') from (
      select details from imported_details
      union all select edits from items where edits ? 'people'
    ) casts`);

// `lost` is an object with the revisions as its keys, since a key is quick to look up.

const artworkWithout = lost => sql`(
  select coalesce(jsonb_object_agg(role, picture), '{}')
  from jsonb_each(d.artwork) as pictures (role, picture)
  where not ${lost}::jsonb ? (picture->>'revision'))`;

const peopleWithout = lost => sql`(
  select jsonb_agg(
    case when ${lost}::jsonb ? (person #>> '{picture,revision}')
      then person - 'picture' else person end
    order by place)
  from jsonb_array_elements(d.details->'people') with ordinality as people (person, place))`;

/** Items that show any of these pictures go back to what they had without them. */
export const forgetPictures = (database, revisions) =>
  database.transaction(async db => {
    const lost = Object.fromEntries(revisions.map(each => [each, true]));
    await lockAllDetails(db);
    const itemIds = await db.column(sql`
      with kept as (
        select item_id, import_id, ${artworkWithout(lost)} as artwork,
          coalesce(jsonb_set(details, '{people}', ${peopleWithout(
            lost,
          )}), details) as details
        from imported_details d
      )
      update imported_details d set artwork = kept.artwork, details = kept.details
      from kept
      where (d.item_id, d.import_id) = (kept.item_id, kept.import_id)
        and (d.artwork, d.details) <> (kept.artwork, kept.details)
      returning d.item_id`);
    await layImports(db, itemIds);
  });
