-- Up Migration

alter table channels
  -- Its blocks, filler and other options, as contract/channels.js describes them.
  add column options jsonb not null default '{
    "also": [], "series": [], "without": [], "maxAge": null, "timeZone": null,
    "blocks": [], "playsOnlyBlocks": false, "filler": null,
    "startEveryMinutes": null, "isParked": false
  }',
  -- When an edit last laid it out afresh. What was on then plays to its end.
  add column edited_at_ms bigint not null default 0,
  -- The time up to which its rows in channel_rounds account for its runs.
  add column rounds_at_ms bigint not null default 0,
  -- These tell whether what its rules match has changed since it was laid out.
  add column pool_digest text,
  add column pool_size integer;

update channels set rules = '{
  "playlistIds": [], "collections": [], "moods": [], "people": [],
  "seenBy": [], "unseenBy": []
}'::jsonb || rules;

-- How far a channel's usual programme, or one of its blocks, has got.
create table channel_rounds (
  channel_id uuid not null references channels on delete cascade,
  -- A block's id, or 'usual'.
  mix text not null,
  -- What has played in this round, in order.
  played_ids uuid[] not null,
  -- What else it has ever played, with the latest at the end.
  earlier_ids uuid[] not null default '{}',
  -- What this round passes over, since its series starts from a later episode.
  skipped_ids uuid[] not null default '{}',
  primary key (channel_id, mix)
);

insert into channel_rounds (channel_id, mix, played_ids)
select id, 'usual', played_ids from channels;

alter table channels drop column played_ids;

-- Down Migration

alter table channels add column played_ids uuid[] not null default '{}';

update channels c set played_ids = r.played_ids
from channel_rounds r where r.channel_id = c.id and r.mix = 'usual';

update channels set rules = rules
  - array['playlistIds', 'collections', 'moods', 'people', 'seenBy', 'unseenBy'];

drop table channel_rounds;

alter table channels
  drop column options, drop column edited_at_ms, drop column rounds_at_ms,
  drop column pool_digest, drop column pool_size;
