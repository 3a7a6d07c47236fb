import sql, { raw } from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../../contract/kinds';

const namingIn = details => sql`(
  select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(${raw(
    details,
  )})
  where key in ('title', 'originalTitle', 'year', 'databaseIds'))`;

const VERSIONS = sql`(
  select coalesce(jsonb_agg(jsonb_build_object(
    'path', first.path, 'label', v.label, 'durationSec', v.duration_sec
  ) order by first.path), '[]')
  from versions v, lateral (
    select path from files where version_id = v.id and not missing
    order by part_no limit 1
  ) first
  where v.item_id = i.id)`;

const EPISODES = sql`(
  select coalesce(json_agg(json_build_object(
    'id', e.id, 'season', e.season, 'episode', e.episode,
    'episodeEnd', e.episode_end, 'durationSec', e.duration_sec,
    'title', coalesce(e.edits ->> 'title', e.origins #>> '{nfo,title}',
      e.origins #>> '{import,title}', e.origins #>> '{file,title}')
  ) order by e.id), '[]')
  from items e where e.parent_id = i.id and e.kind = 'episode' and not e.missing)`;

export const isTitle = sql`(i.kind = any(${FILM_AND_TV_WORKS}) and not i.missing)`;

/**
 * Our films and series `i` that meet the condition, each with what `cluesOf` needs
 * and with the `clues_hash` of all that.
 */
export const ourTitles = condition => sql`
  with titles as materialized (
    select i.id, i.kind, i.match_key, i.folder,
      ${namingIn('i.edits')} as edits,
      jsonb_build_object(
        'file', ${namingIn("i.origins -> 'file'")},
        'import', ${namingIn("i.origins -> 'import'")},
        'nfo', ${namingIn("i.origins -> 'nfo'")}
      ) as origins,
      ${VERSIONS} as versions, ${EPISODES} as episodes
    from items i where ${isTitle} and ${condition}
  )
  select titles.*, encode(sha256(convert_to(titles::text, 'utf8')), 'hex') as clues_hash
  from titles`;
