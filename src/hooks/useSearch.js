import { useState } from 'react';
import { fetchSearch } from '../api/search';
import { useServerView } from './useServerView';
import { useSettled } from './useSettled';

const TYPING_PAUSE_MS = 300;
const MORE_RESULT_COUNT = 100;

export const FIRST_RESULT_COUNT = 20;

/**
 * A server view of `{ groups, isComplete, query, field }` that follows typing
 * after a pause. Earlier results stay until newer ones land or fail.
 */
export function useSearch(typed, field) {
  const query = useSettled(typed, TYPING_PAUSE_MS);
  const search = { query, field, limit: FIRST_RESULT_COUNT };
  const view = useServerView(
    `search:${field}:${query}`,
    async (client, signal) => {
      const found = await fetchSearch(client, search, { signal });
      return { ...found, query, field };
    },
    { enabled: query !== '', keep: false },
  );

  const [shown, setShown] = useState(view.data);
  if (!view.isLoading && shown !== view.data) {
    setShown(view.data);
  }
  return { ...view, data: shown };
}

/** A server view of a longer list of one kind's results. */
export function useMoreResults({ query, field, kind }, enabled) {
  const search = { query, field, kind, limit: MORE_RESULT_COUNT };
  return useServerView(
    `search:more:${kind}:${field}:${query}`,
    async (client, signal) => {
      const { groups } = await fetchSearch(client, search, { signal });
      return groups.flatMap(group => group.items);
    },
    { enabled, keep: false },
  );
}
