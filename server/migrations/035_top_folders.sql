-- Up Migration

-- What lies at the top of its source was stored with no folder, in place of ''.
update items set folder = ''
where folder is null and source_id is not null and kind <> 'artist';

-- Down Migration

update items set folder = null where folder = '';
