import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import { databaseIdOf } from '../../../reading/nfo/nfoIds';

const ROW = "media_type || '/' || media_id as row";

/** A function that gives the cast and then the crew of a row, such as "movie/3". */
export function readPeople(db, picturesOf) {
  const people = new Map(
    db
      .all('select actor_id as id, name from actor')
      .map(({ id, name }) => [
        id,
        { name, picture: picturesOf(`actor/${id}`).primary },
      ]),
  );
  const linksOf = (columns, table, order) =>
    groupBy(
      db.all(`select ${ROW}, ${columns} from ${table} order by ${order}`),
      'row',
    );
  const linksByRole = Object.entries({
    actor: linksOf('actor_id, role', 'actor_link', 'cast_order, rowid'),
    director: linksOf('actor_id', 'director_link', 'rowid'),
    writer: linksOf('actor_id', 'writer_link', 'rowid'),
  });
  return row =>
    linksByRole.flatMap(([role, links]) =>
      (links[row] ?? []).map(link => ({
        role,
        character: link.role,
        ...people.get(link.actor_id),
      })),
    );
}

/** A function that gives the ids that online databases have for a row. */
export function readDatabaseIds(db) {
  const idsOf = groupBy(
    db.all(`select ${ROW}, type, value from uniqueid`),
    'row',
  );
  return row =>
    compact(idsOf[row]?.map(({ type, value }) => databaseIdOf(type, value)));
}
