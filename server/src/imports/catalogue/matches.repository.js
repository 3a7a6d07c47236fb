import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../../access/visibility';
import { Repository } from '../../core/repository';
import { isTitle, ourTitles } from './ourTitles.sql';

const FIRST_FILE = sql`(
  select min(f.path) from versions v join files f on f.version_id = v.id
  where v.item_id = i.id and not f.missing)`;

const LISTED = sql`
  i.id, i.kind, i.title, i.year, coalesce(${FIRST_FILE}, i.folder) as path,
  m.work_id, coalesce(m.candidate_ids, '{}') as candidate_ids,
  coalesce(m.is_picked, false) as is_picked`;

/** A series has the usual length of its episodes. */
const withLengths = titles => sql`
  select titles.*, episodes.count as episode_count,
    coalesce(episodes.usual_sec, i.duration_sec) as duration_sec
  from (${titles}) titles join items i using (id), lateral (
    select count(*), percentile_disc(0.5) within group (order by duration_sec) as usual_sec
    from items where parent_id = i.id and kind = 'episode' and not missing
  ) episodes
  order by i.sort_title, i.id`;

@Injectable()
export class MatchesRepository extends Repository {
  /** The id of the catalogue's import, from its first run until it is taken back. */
  importInUse() {
    return this.db.value(sql`
      select id from imports
      where product = 'imdb' and started_at is not null and state <> 'takingBack'`);
  }

  /** Every film and series, with its match so far. */
  list() {
    return this.db.many(sql`
      select ${LISTED} from items i left join catalogue_matches m on m.item_id = i.id
      where ${isTitle} order by i.kind, i.sort_title, i.id`);
  }

  find(itemId) {
    return this.db.one(
      withLengths(sql`
        select ${LISTED} from items i left join catalogue_matches m on m.item_id = i.id
        where i.id = ${itemId}`),
    );
  }

  doubtful(viewer, { offset, limit }) {
    return this.db.many(
      withLengths(sql`
        select ${LISTED}, count(*) over () as total
        from catalogue_matches m join items i on i.id = m.item_id
        where m.work_id is null and not m.is_picked and m.candidate_ids <> '{}'
          and ${visibleTo(viewer)}
        order by i.sort_title, i.id offset ${offset} limit ${limit}`),
    );
  }

  /** The films and series that are new, or have changed since they were matched. */
  outdatedIds(itemIds) {
    const titles = ourTitles(itemIds ? sql`i.id = any(${itemIds})` : sql`true`);
    return this.db.column(sql`
      select t.id from (${titles}) t left join catalogue_matches m on m.item_id = t.id
      where m.clues_hash is distinct from t.clues_hash order by t.kind`);
  }

  /** Each has what it is matched by, and the fields of its earlier match. */
  titlesToMatch(itemIds) {
    return this.db.many(sql`
      select t.*, m.work_id, m.is_picked, m.name_hash
      from (${ourTitles(sql`i.id = any(${itemIds})`)}) t
      left join catalogue_matches m on m.item_id = t.id`);
  }

  /** A merge may have brought the owner's pick to one of these items meanwhile. */
  save(importId, matches) {
    const rows = matches.map(
      ({ id, workId, candidateIds, nameHash, cluesHash }) => ({
        id,
        workId,
        candidateIds,
        nameHash,
        cluesHash,
      }),
    );
    return this.db.run(sql`
      insert into catalogue_matches as m
        (import_id, item_id, work_id, candidate_ids, name_hash, clues_hash)
      select ${importId}, * from json_to_recordset(${JSON.stringify(
      rows,
    )}) as found
        (id uuid, "workId" text, "candidateIds" text[], "nameHash" text, "cluesHash" text)
      where exists (select from items where id = found.id)
      on conflict (item_id) do update
      set work_id = excluded.work_id, candidate_ids = excluded.candidate_ids,
        name_hash = excluded.name_hash, clues_hash = excluded.clues_hash
      where not m.is_picked or m.work_id is not distinct from excluded.work_id`);
  }

  savePick(importId, itemId, { workId, isPicked }) {
    return this.db.run(sql`
      insert into catalogue_matches (import_id, item_id, work_id, is_picked)
      values (${importId}, ${itemId}, ${workId}, ${isPicked})
      on conflict (item_id) do update
      set work_id = excluded.work_id, is_picked = excluded.is_picked, clues_hash = null`);
  }
}
