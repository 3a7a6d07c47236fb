-- Up Migration

-- Which work of the catalogue each film and series is. What the work says of it is
-- in `imported_details`, so both outlive the catalogue, which no backup holds.
create table catalogue_matches (
  item_id uuid primary key references items on delete cascade,
  import_id uuid not null references imports on delete cascade,
  -- Such as 'tt0000417'. Null where the item has no match.
  work_id text,
  -- Whether the owner chose the work, or chose to have none.
  is_picked boolean not null default false,
  -- The works that it may be, the likeliest first.
  candidate_ids text[] not null default '{}',
  -- Of its titles, year, ids and lengths, as they were when it was last matched.
  name_hash text,
  -- Of all that it was matched by, its episodes too. Null has it matched again.
  clues_hash text
);

-- Down Migration

drop table catalogue_matches;
