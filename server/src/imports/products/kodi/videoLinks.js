import compact from 'lodash/compact';
import once from 'lodash/once';
import { databaseIdOf } from '../../../reading/nfo/nfoIds';

const ROW = "media_type || '/' || media_id";

/**
 * A function that gives what a table has for one of the `rows`, such as "movie/3", as
 * lists of the `columns`. There may be a million links, so each row's come as one text.
 */
function readLinks(db, rows, { columns, table, order = 'rowid' }) {
  if (rows.length === 0) {
    return () => [];
  }
  const found = db.all(
    `select ${ROW} as row,
      json_group_array(json_array(${columns}) order by ${order}) as links
    from ${table} group by media_id, media_type
    having row in (select value from json_each(?))`,
    JSON.stringify(rows),
  );
  const linksOf = new Map(found.map(({ row, links }) => [row, links]));
  return row => JSON.parse(linksOf.get(row) ?? '[]');
}

function readActors(db, picturesOf) {
  return new Map(
    db
      .all('select actor_id as id, name from actor')
      .map(({ id, name }) => [
        id,
        { name, picture: picturesOf(`actor/${id}`).primary },
      ]),
  );
}

/** A function that gives the cast and then the crew of one of the `rows`. */
export function readPeople(db, rows, picturesOf) {
  const people = once(() => readActors(db, picturesOf));
  const linksOf = (columns, table, order) =>
    readLinks(db, rows, { columns, table, order });
  const linksByRole = Object.entries({
    actor: linksOf(
      'actor_id, cast(role as text)',
      'actor_link',
      'cast_order, rowid',
    ),
    director: linksOf('actor_id', 'director_link'),
    writer: linksOf('actor_id', 'writer_link'),
  });
  return row =>
    linksByRole.flatMap(([role, links]) =>
      links(row).map(([actorId, character]) => {
        const { name, picture } = people().get(actorId) ?? {};
        return { name, role, character, picture };
      }),
    );
}

/** A function that gives the ids that online databases have for one of the `rows`. */
export function readDatabaseIds(db, rows) {
  const idsOf = readLinks(db, rows, {
    columns: 'cast(type as text), cast(value as text)',
    table: 'uniqueid',
  });
  return row =>
    compact(idsOf(row).map(([type, value]) => databaseIdOf(type, value)));
}
