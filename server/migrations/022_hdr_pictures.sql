-- Up Migration

-- What was made from HDR has the wrong colours. Its pictures get the revisions that
-- a scan gives them, so that neither the server's cache nor a phone's has them.
update items i set artwork = (
  select jsonb_object_agg(role, case
    when picture ->> 'path' = any(own.paths) and picture ->> 'from' <> 'embedded'
    then picture || jsonb_build_object('revision', picture ->> 'revision' || '-hdr')
    else picture
  end)
  from jsonb_each(i.artwork) pictures (role, picture)
)
from (
  select pictured_id, array_agg(f.path) as paths
  from items hdr
  join versions v on v.item_id = hdr.id
  join files f on f.version_id = v.id
  cross join unnest(array[hdr.id, hdr.parent_id]) pictured_id
  where hdr.hdr
  group by pictured_id
) own
where i.id = own.pictured_id and i.artwork <> '{}';

update files f set pending = array(
  select unnest(f.pending)
  union select 'artwork'
  union select 'previews' where i.kind <> 'rawClip'
)
from versions v join items i on i.id = v.item_id
where v.id = f.version_id and i.hdr;

delete from prepared_downloads p using items i
where i.id = p.item_id and i.hdr and p.plan ->> 'method' = 'transcode';

-- Only its header says whether a photo is HDR, so the next scan reads these again.
update files set fingerprint = null where path ~* '\.(avif|heic|heif|hif)$';

-- Down Migration

update items set hdr = false where hdr and kind = 'photo';

update items i set artwork = (
  select jsonb_object_agg(role, picture || jsonb_build_object(
    'revision', replace(picture ->> 'revision', '-hdr', '')))
  from jsonb_each(i.artwork) pictures (role, picture)
)
where artwork @? '$.*.revision ? (@ like_regex "-hdr$")';
