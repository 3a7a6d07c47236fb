-- Up Migration

-- A removed source or subscription keeps its rows, with every item missing, until
-- it is added again or erased.
alter table sources add column removed_at timestamptz;
alter table subscriptions add column removed_at timestamptz;

-- A tick for a source that is not listed counts from here on, so deleted ones go.
update profiles set source_ids = array(
  select id from unnest(source_ids) with ordinality ticked (id, place)
  where id in (select id from sources union all select id from subscriptions)
  order by place)
where source_ids is not null;

create index items_by_successor on items (successor_id) where successor_id is not null;

-- Down Migration

drop index items_by_successor;

-- They come back, since the earlier schema can keep them in no other way.
update sources set needs_tidying = true where removed_at is not null;
delete from sources s
where removed_at is not null and not exists (select from files where source_id = s.id);
update items set missing = false
where not is_live
  and subscription_id in (select id from subscriptions where removed_at is not null);

alter table subscriptions drop column removed_at;
alter table sources drop column removed_at;
