import { useState } from 'react';
import { fetchSearch } from '../../api/search';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { useSettled } from '../../hooks/useSettled';
import { isDone } from '../../lib/describeDownload';
import { FIRST_RESULT_COUNT, searchAmong } from './searchRules';

const TYPING_PAUSE_MS = 300;
const MORE_RESULT_COUNT = 100;

async function loadResults(client, { query, field, unfoldedKinds }, signal) {
  const search = params =>
    fetchSearch(client, { query, field, ...params }, { signal });

  async function loadMoreOf(kind) {
    const { groups } = await search({ kind, limit: MORE_RESULT_COUNT });
    return {
      kind,
      items: groups.flatMap(group => group.items),
      isUnfolded: true,
    };
  }

  const found = await search({ limit: FIRST_RESULT_COUNT });
  const groups = await Promise.all(
    found.groups.map(group =>
      unfoldedKinds.includes(group.kind) ? loadMoreOf(group.kind) : group,
    ),
  );
  return { ...found, groups, query, field };
}

/** Offline, downloads that match take the place of the `error`. */
function resultsOnPhone(downloads, search, error) {
  const items = downloads
    .all()
    .filter(isDone)
    .map(({ item }) => item);
  const groups = error.isOffline ? searchAmong(items, search) : [];
  if (groups.length === 0) {
    throw error;
  }
  return { ...search, groups };
}

/**
 * A server view of `{ groups, isComplete, query, field }` that follows typing
 * after a pause. Earlier results stay until newer ones land or fail.
 * `unfold(kind)` asks for a longer list of that kind.
 */
export function useSearch(typed, field) {
  const { downloads } = useServices();
  const query = useSettled(typed, TYPING_PAUSE_MS);
  const searchKey = `search:${field}:${query}`;
  const [unfolded, setUnfolded] = useState({});
  const unfoldedKinds = unfolded[searchKey] ?? [];
  const view = useServerView(
    `${searchKey}:${unfoldedKinds}`,
    (client, signal) =>
      loadResults(client, { query, field, unfoldedKinds }, signal).catch(
        error => resultsOnPhone(downloads, { query, field }, error),
      ),
    { enabled: query !== '', keep: false },
  );
  const unfold = kind => setUnfolded({ [searchKey]: [...unfoldedKinds, kind] });

  const [shown, setShown] = useState(view.data);
  if (!view.isLoading && shown !== view.data) {
    setShown(view.data);
  }
  return { ...view, data: shown, unfold };
}
