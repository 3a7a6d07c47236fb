-- Up Migration

-- How an episode sounds near its start and near its end.
create table soundprints (
  version_id uuid primary key references versions on delete cascade,
  duration_sec double precision not null,
  opening bytea not null,
  closing bytea not null,
  closing_start_sec double precision not null
);

-- What one episode shares with another, on the clock of the first. Each pair is
-- compared once, so an episode that arrives later costs only its own pairs.
create table shared_themes (
  version_id uuid not null references soundprints on delete cascade,
  other_version_id uuid not null references soundprints on delete cascade,
  -- { startSec, endSec }, or null where they share none.
  intro jsonb,
  credits jsonb,
  primary key (version_id, other_version_id)
);

create index shared_themes_by_other on shared_themes (other_version_id);

create function forget_markers() returns trigger
language plpgsql set search_path from current as $$
begin
  delete from soundprints where version_id = new.version_id;
  update versions
  set intro_start_sec = null, intro_end_sec = null, credits_start_sec = null
  where id = new.version_id;
  return null;
end $$;

-- Enriching may be hours away, and until then old markers would skip wrongly.
create trigger forget_markers_of_changed_file after update of revision on files
  for each row when (old.revision <> new.revision)
  execute function forget_markers();

-- Down Migration

drop function forget_markers cascade;
drop table shared_themes, soundprints;
