-- Up Migration

alter table items
  -- The pictures that the owner chose. They have the shape of `artwork` and win
  -- over it, and no scan writes here.
  add column chosen_artwork jsonb not null default '{}',
  -- The revision of the picture that `thumbhash` was made from.
  add column thumbhash_of text;

-- Down Migration

alter table items drop column chosen_artwork, drop column thumbhash_of;
