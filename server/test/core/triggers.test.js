import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestServer } from '../support/testServer';

// A trigger may only keep the books. A rule of the product is a JavaScript function.
const REASON_FOR_TRIGGER = {
  delete_programmes:
    "Stands in for a foreign key, whose checks would slow a guide's loading.",
  queue_added_items: 'Notes that the search index lacks these items.',
  queue_changed_item: "Notes that an item's search entry is out of date.",
  queue_removed_items: 'Notes that the search index has to drop these items.',
};

test('the database has only the triggers that have a written reason', async t => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const triggers = await server.db.many(sql`
    select tgname as name from pg_trigger t join pg_class c on c.oid = t.tgrelid
    where not tgisinternal and c.relnamespace = current_schema()::regnamespace
    order by tgname`);
  assert.deepEqual(
    triggers.map(trigger => trigger.name),
    Object.keys(REASON_FOR_TRIGGER),
  );
});
