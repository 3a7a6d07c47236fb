import fs from 'node:fs';
import path from 'node:path';
import memoize from 'lodash/memoize';
import { Database } from 'node-sqlite3-wasm';

/**
 * Makes a SQLite database afresh. `fill(insert, db)` adds its rows, and
 * `insert(table, row)` gives the new row's id.
 */
export function writeDatabase(file, schema, fill) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.rmSync(file, { force: true });
  const db = new Database(file);
  const statements = [];
  const prepare = memoize(text => {
    statements.push(db.prepare(text));
    return statements.at(-1);
  });
  function insert(table, row) {
    const columns = Object.keys(row).map(column => `"${column}"`);
    const marks = columns.map(() => '?');
    const values = Object.values(row).map(value => value ?? null);
    return prepare(`insert into "${table}" (${columns}) values (${marks})`).run(
      values,
    ).lastInsertRowid;
  }
  db.exec(`pragma synchronous = off; begin; ${schema}`);
  fill(insert, db);
  db.exec('commit');
  statements.forEach(statement => statement.finalize());
  db.close();
}
