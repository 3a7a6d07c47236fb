-- Up Migration

alter table channels
  -- { symbol, color }, or the { revision } of `logo_picture`.
  add column logo jsonb,
  -- A small PNG. Kept here, it is in every backup and goes with its channel.
  add column logo_picture bytea;

-- Down Migration

alter table channels drop column logo, drop column logo_picture;
