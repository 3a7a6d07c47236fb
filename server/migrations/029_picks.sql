-- Up Migration

-- The movies and series that an owner has allowed or hidden for one profile,
-- whatever its age limit says. src/access/visibility.js applies them.
create table picks (
  profile_id uuid not null references profiles on delete cascade,
  item_id uuid not null references items on delete cascade,
  is_allowed boolean not null,
  -- The age that the title was rated for when it was picked, or 0 if it was unrated.
  up_to_age integer not null,
  primary key (profile_id, item_id) include (is_allowed, up_to_age)
);

create index picks_by_item on picks (item_id);

-- Down Migration

drop table picks;
