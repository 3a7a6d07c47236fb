-- Up Migration

-- An IPTV channel's track_no is its place in its playlist.
create index items_in_lineup on items (subscription_id, track_no) where kind = 'iptv';

-- Guides are large and can be fetched again, so their tables are unlogged: quick
-- to write, empty after a crash, and empty in a backup.

-- One loading of a playlist's guide. It is shown once channels are linked to it,
-- so a refresh that fails leaves the one before in place.
create unlogged table iptv_guides (
  id integer primary key generated always as identity,
  subscription_id uuid not null references subscriptions on delete cascade
);

create unlogged table iptv_programmes (
  -- Checking a foreign key would take longer than storing the row. A guide's
  -- programmes are committed with its links, whose key stands for them all.
  guide_id integer not null,
  -- Stands for one of the guide's channels.
  listing_no integer not null,
  starts_at timestamptz not null,
  -- Null where the guide leaves it to the next programme's start.
  ends_at timestamptz,
  title text not null,
  subtitle text,
  description text
);

create index iptv_programmes_by_listing on iptv_programmes (guide_id, listing_no);

create function delete_programmes_of_guide() returns trigger
language plpgsql set search_path from current as $$
begin
  delete from iptv_programmes where guide_id = old.id;
  return null;
end $$;

create trigger delete_programmes after delete on iptv_guides
for each row execute function delete_programmes_of_guide();

create unlogged table iptv_guide_links (
  item_id uuid primary key references items on delete cascade,
  guide_id integer not null references iptv_guides on delete cascade,
  listing_no integer not null,
  -- A "+1" channel shows its sister's programmes this much later.
  shift interval not null
);

-- Down Migration

drop table iptv_guide_links, iptv_programmes, iptv_guides;
drop function delete_programmes_of_guide;
drop index items_in_lineup;
