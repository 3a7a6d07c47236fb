-- Up Migration

-- What a feed or playlist says of a subscribed item, such as its address.
alter table items rename column remote to feed_entry;

update items
set artwork = replace(artwork::text, '"from": "remote"', '"from": "web"')::jsonb
where subscription_id is not null and artwork <> '{}';

-- Down Migration

update items
set artwork = replace(artwork::text, '"from": "web"', '"from": "remote"')::jsonb
where subscription_id is not null and artwork <> '{}';

alter table items rename column feed_entry to remote;
