import sql, { raw } from 'sql-template-tag';
import {
  FILM_AND_TV_VIDEOS,
  FILM_AND_TV_WORKS,
} from '../../../../contract/kinds';

// The match key of a film or a series is its title, then its year and database id if
// it has them, as in "tides|2011". An episode adds its number: "tides|2011|1x3".
const titleInKey = item => sql`split_part(${raw(item)}.match_key, '|', 1)`;
const numberInKey = item => sql`split_part(${raw(item)}.match_key, '|', -1)`;
const yearInKey = item =>
  sql`substring(${raw(item)}.match_key from '[|]([0-9]{4})(?:[|]|$)')`;

// A third copy would leave it open which one took over. In another source, only
// a file that kept its name counts.
export const withItsOnlyCopy = sql`
  select other_version.item_id as id
  from versions v
  join files own on own.version_id = v.id,
  lateral (
    select *, count(*) over () as copies from (
      select version_id, source_id, path from files
      where partial_hash = own.partial_hash and id <> own.id
        and source_id not in (select id from sources where removed_at is not null)
      limit 2
    ) others
  ) other
  join versions other_version on other_version.id = other.version_id
  where v.item_id = old.id and other.copies = 1
    and (other.source_id = own.source_id
      or split_part(other.path, '/', -1) = split_part(own.path, '/', -1))`;

const withItsNameElsewhere = sql`
  select i.id from sources s join items i on i.source_id = s.id
  where old.kind = any(${FILM_AND_TV_VIDEOS})
    and (i.kind, i.match_key) = (old.kind, old.match_key)`;

// A better copy's name often gains a year or a database id, which changes its
// key. The length tells it from a remake, with room for PAL's 4% of speed.
const withAFullerName = sql`
  select i.id from (
    select case old.kind
      when 'episode' then work.match_key || '|' || ${numberInKey('old')}
      else work.match_key
    end as match_key
    from items work
    where work.source_id = old.source_id and work.kind = any(${FILM_AND_TV_WORKS})
      and not work.missing and ${titleInKey('work')} = ${titleInKey('old')}
      and coalesce(${yearInKey('work')} = ${yearInKey('old')}, true)
  ) fuller
  join items i on (i.source_id, i.kind, i.match_key)
    = (old.source_id, old.kind, fuller.match_key)
  where old.kind = any(${FILM_AND_TV_VIDEOS})
    and abs(i.duration_sec - old.duration_sec) <= old.duration_sec * 0.05`;

const withItsPlaceOnTheAlbum = sql`
  select track.id from items album join items track on track.parent_id = album.id
  where old.kind = 'track' and old.artist is not null
    and album.kind = 'album' and album.title = old.album
    and (track.title, track.artist, track.disc_no, track.track_no)
      is not distinct from (old.title, old.artist, old.disc_no, old.track_no)`;

/** The `id` of each item that may be the missing item `old` over again. */
export const possibleSuccessors = sql`
  (${withItsOnlyCopy}) union (${withItsNameElsewhere})
  union (${withAFullerName}) union (${withItsPlaceOnTheAlbum})`;
