import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import { databaseIdOf } from '../../../reading/nfo/nfoIds';

const ROW = "media_type || '/' || media_id";

/** What a table has for each of these rows, such as "movie/3". */
function readLinks(db, rows, { columns, table, order = 'rowid' }) {
  const links = db.all(
    `select ${ROW} as row, ${columns} from ${table}
    where ${ROW} in (select value from json_each(?)) order by ${order}`,
    JSON.stringify(rows),
  );
  return groupBy(links, 'row');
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
    actor: linksOf('actor_id, role', 'actor_link', 'cast_order, rowid'),
    director: linksOf('actor_id', 'director_link'),
    writer: linksOf('actor_id', 'writer_link'),
  });
  return row =>
    linksByRole.flatMap(([role, links]) =>
      (links[row] ?? []).map(link => ({
        role,
        character: link.role,
        ...people().get(link.actor_id),
      })),
    );
}

/** A function that gives the ids that online databases have for one of the `rows`. */
export function readDatabaseIds(db, rows) {
  const idsOf = readLinks(db, rows, {
    columns: 'type, value',
    table: 'uniqueid',
  });
  return row =>
    compact(idsOf[row]?.map(({ type, value }) => databaseIdOf(type, value)));
}
