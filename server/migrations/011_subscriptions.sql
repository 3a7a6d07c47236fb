-- Up Migration

create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('podcast', 'radio', 'iptv', 'youtube')),
  title text not null,
  is_named_by_owner boolean not null default false,
  -- As the owner typed them, passwords included.
  source_url text not null,
  guide_url text,
  -- The directory or list that named the source, where the owner typed only that.
  listed_at text,
  -- Every name that the source has gone by. Sharing one makes two the same.
  identities text[] not null,
  -- What its type remembers from one refresh to the next.
  state jsonb not null default '{}',
  -- The last refresh that worked, and the last that was tried.
  refreshed_at timestamptz,
  checked_at timestamptz,
  error text,
  created_at timestamptz not null default now()
);

alter table items
  add foreign key (subscription_id) references subscriptions on delete cascade,
  -- Where a subscribed item's media is. It can hold a password, so no list selects it.
  add column remote jsonb;

create unique index items_by_subscription on items (subscription_id, kind, match_key)
  where subscription_id is not null;

alter table server_settings add column podcast_directory_url text;

-- Down Migration

alter table server_settings drop column podcast_directory_url;
delete from subscriptions;
drop index items_by_subscription;
alter table items drop column remote;
drop table subscriptions cascade;
