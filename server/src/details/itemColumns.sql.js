import snakeCase from 'lodash/snakeCase';
import sql, { raw } from 'sql-template-tag';
import { storableJson } from '../core/storableJson';

// `fields` are columns of `items`, by their names in camelCase.

export const columnsOf = (fields, prefix = '') =>
  raw(fields.map(field => prefix + snakeCase(field)).join());

/** A table like `items` that holds these fields of the items. */
export function tableOfItems(items, fields) {
  const columns = fields.map(snakeCase);
  const rows = items.map(item => {
    const row = {};
    // JSON leaves out what is undefined, which spares sending the many blanks.
    fields.forEach((field, n) => (row[columns[n]] = item[field] ?? undefined));
    return row;
  });
  return sql`json_populate_recordset(null::items, ${storableJson(rows)})`;
}
