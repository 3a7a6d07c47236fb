import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import mapKeys from 'lodash/mapKeys';
import range from 'lodash/range';
import snakeCase from 'lodash/snakeCase';
import uniq from 'lodash/uniq';
import sql, { raw } from 'sql-template-tag';
import { statedDetails } from '../../src/reading/statedDetails';
import { scratchFolder } from './scratch';

const ROWS_PER_INSERT = 2000;

const DEFAULTS = {
  kind: 'movie',
  genres: [],
  moods: [],
  people: [],
  artists: [],
  artwork: {},
  folder: '',
  hdr: false,
  missing: false,
};

/** A source on an empty folder, for rows that stand for no file. Gives its id. */
export async function seedSource(
  db,
  { type = 'movies', needsStudio = false } = {},
) {
  const location = { kind: 'folder', path: scratchFolder() };
  const { id } = await db.one(sql`
    insert into sources (type, name, location, needs_studio, scanned_at)
    values (${type}, ${type}, ${location}, ${needsStudio}, now()) returning id`);
  return id;
}

/**
 * Writes rows straight into `items`, parents first, and gives them back with
 * their ids. Fields are the columns in camelCase, and only `title` is needed.
 */
export async function seedItems(db, items) {
  const sourceId = items.every(item => item.sourceId)
    ? null
    : await seedSource(db);
  const addedAt = new Date();
  const rows = items.map(item => ({
    id: randomUUID(),
    sourceId,
    addedAt,
    ...DEFAULTS,
    ...item,
  }));
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    const records = batch.map(row => ({
      ...mapKeys(row, (_, key) => snakeCase(key)),
      origins: { file: statedDetails(row), nfo: {} },
    }));
    const columns = raw(uniq(records.flatMap(Object.keys)).join(', '));
    await db.run(sql`
      insert into items (${columns}) select ${columns}
      from json_populate_recordset(null::items, ${JSON.stringify(records)})`);
  }
  return rows;
}

/** A series with `episodes` in order. `seasons` maps numbers to episode counts. */
export async function seedSeries(db, { seasons = { 1: 3 }, ...fields }) {
  const [series] = await seedItems(db, [{ kind: 'series', ...fields }]);
  const episodes = Object.entries(seasons).flatMap(([season, count]) =>
    range(1, count + 1).map(episode => ({
      ...fields,
      kind: 'episode',
      title: `S${season}E${episode}`,
      sourceId: series.sourceId,
      parentId: series.id,
      seriesTitle: series.title,
      season: Number(season),
      episode,
      durationSec: 1800,
    })),
  );
  return { ...series, episodes: await seedItems(db, episodes) };
}

export const clearLibrary = db => db.run(sql`delete from sources`);

export const titlesOf = items => items.map(item => item.title);

export const daysAgo = days =>
  new Date(Date.now() - days * 24 * 60 * 60 * 1000);
