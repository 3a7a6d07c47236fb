-- Up Migration

alter table progress
  -- The place that marking it watched took away, which unmarking gives back.
  add column set_aside_sec double precision not null default 0,
  -- { id, before }: the viewer's latest mark and the row as it was, for Undo.
  add column last_mark jsonb;

-- The stretches of time in which the server has run, by its own clock.
create table clock_spans (
  started_at timestamptz primary key,
  ended_at timestamptz not null
);

-- Down Migration

drop table clock_spans;
alter table progress drop column set_aside_sec, drop column last_mark;
