-- Up Migration

-- With fastupdate, a batch's terms are sorted first, and each is written once instead
-- of once for every item that has it. The indexer empties the list of waiting terms
-- after each batch, so lookups have nothing to read through.
alter index search_entries_by_term set (fastupdate = on);

-- Down Migration

alter index search_entries_by_term set (fastupdate = off);
select gin_clean_pending_list('search_entries_by_term');
