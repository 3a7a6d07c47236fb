import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sql from 'sql-template-tag';
import {
  aboutKind,
  FILM_AND_TV_WORKS,
  kindsWhere,
  TIMELINE_KINDS,
} from '../../../contract/kinds';
import { startNewServer } from '../support/testServer';

// A query can use a partial index only if the index has all of the query's
// kinds. A kind that joins one of these lists therefore needs a migration.
const KINDS_OF_INDEX = {
  items_by_taken: kindsWhere(kind => kind.isShot),
  works_by_folder: FILM_AND_TV_WORKS,
  works_by_title_in_key: FILM_AND_TV_WORKS,
  shots_by_day: TIMELINE_KINDS,
  shots_by_folder: TIMELINE_KINDS,
};

const ALL_KINDS = kindsWhere(() => true);

let server;
before(async () => (server = await startNewServer()));
after(() => server.stop());

test('each index over several kinds has those that its queries ask for', async () => {
  const { conditions } = await server.db.one(sql`
    select json_object_agg(indexrelid::regclass, pg_get_expr(indpred, indrelid)) as conditions
    from pg_index where indrelid = 'items'::regclass and indpred is not null`);
  const kindsOfIndex = mapValues(conditions, condition =>
    ALL_KINDS.filter(kind => condition.includes(`'${kind}'`)),
  );

  assert.deepEqual(
    pickBy(kindsOfIndex, kinds => kinds.length > 1),
    KINDS_OF_INDEX,
  );
});

test('no kind states a trait that the table does not explain', () => {
  const traitsOf = kind => Object.keys(aboutKind(kind));
  for (const kind of ALL_KINDS) {
    assert.deepEqual(traitsOf(kind), traitsOf('unknown'), kind);
  }
});
