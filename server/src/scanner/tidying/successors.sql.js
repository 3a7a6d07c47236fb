import sql, { raw } from 'sql-template-tag';
import { FILM_AND_TV_VIDEOS } from '../../../../contract/kinds';

const yearIn = key => sql`substring(${raw(key)} from '[|]([0-9]{4})(?:[|]|$)')`;

// A third copy would leave it open which one took over. In another source, only
// a file that kept its name counts.
export const withItsOnlyCopy = sql`
  select (select item_id from versions where id = other.version_id) as id
  from versions v
  join files own on own.version_id = v.id,
  lateral (
    select *, count(*) over () as copies from (
      select version_id, source_id, path from files
      where partial_hash = own.partial_hash and id <> own.id
        and source_id <> all(array(select id from sources where removed_at is not null))
      limit 2
    ) others
  ) other
  where v.item_id = old.id and other.copies = 1
    and (other.source_id = own.source_id
      or substring(other.path from '[^/]*$') = substring(own.path from '[^/]*$'))`;

const withItsNameElsewhere = sql`
  select i.id from sources s, lateral (
    select id from items
    where source_id = s.id and kind = old.kind and match_key = old.match_key
    offset 0
  ) i
  where old.kind = any(${FILM_AND_TV_VIDEOS})`;

// A better copy's name often gains a year or a database id, which changes its
// key. The length tells it from a remake, with room for PAL's 4% of speed.
const withAFullerName = sql`
  select i.id from split_part(old.match_key, '|', 1) old_title, lateral (
    select match_key from items
    where source_id = old.source_id and not missing
      and kind = case old.kind when 'episode' then 'series' else 'movie' end
      and match_key >= old_title and match_key < old_title || '}'
      and split_part(match_key, '|', 1) = old_title
      and (${yearIn('match_key')} = ${yearIn('old.match_key')}) is not false
    offset 0
  ) namesake, lateral (
    select id, duration_sec from items
    where source_id = old.source_id and kind = old.kind
      and match_key = namesake.match_key || case old.kind
        when 'episode' then substring(old.match_key from '[|][^|]*$') else '' end
    offset 0
  ) i
  where old.kind = any(${FILM_AND_TV_VIDEOS})
    and abs(i.duration_sec - old.duration_sec) <= old.duration_sec * 0.05`;

const withItsPlaceOnTheAlbum = sql`
  select track.id from items album, lateral (
    select id from items
    where parent_id = album.id and (title, artist, disc_no, track_no)
      is not distinct from (old.title, old.artist, old.disc_no, old.track_no)
    offset 0
  ) track
  where old.kind = 'track' and old.artist is not null
    and album.kind = 'album' and album.title = old.album`;

/** The `id` of each item that may be the missing item `old` over again. */
export const possibleSuccessors = sql`
  (${withItsOnlyCopy}) union (${withItsNameElsewhere})
  union (${withAFullerName}) union (${withItsPlaceOnTheAlbum})`;
