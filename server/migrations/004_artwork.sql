-- Up Migration

-- The pictures that the owner chose. They have the shape of `artwork` and win
-- over it, and no scan writes here.
alter table items add column chosen_artwork jsonb not null default '{}';

-- Down Migration

alter table items drop column chosen_artwork;
