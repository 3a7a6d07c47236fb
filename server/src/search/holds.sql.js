import sql from 'sql-template-tag';

const folded = text => sql`lower(unaccent(${text}) collate "und-x-icu")`;

/** Whether `text` has `q` in it, whatever their case and accents. It uses no index. */
export const holds = (text, q) =>
  sql`(${q} = '' or strpos(${folded(text)}, ${folded(q)}) > 0)`;
