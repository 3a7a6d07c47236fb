import { useState } from 'react';
import { fetchSearch } from '../api/search';
import { useServerView } from './useServerView';
import { useSettled } from './useSettled';

const TYPING_PAUSE_MS = 300;

/**
 * A server view of `{ groups, query, field }` that follows typing after a
 * pause. Earlier results stay until newer ones land or fail.
 */
export function useSearch(typed, field) {
  const query = useSettled(typed, TYPING_PAUSE_MS);
  const view = useServerView(
    `search:${field}:${query}`,
    async (client, signal) => {
      const { groups } = await fetchSearch(
        client,
        { query, field },
        { signal },
      );
      return { groups, query, field };
    },
    { enabled: query !== '', keep: false },
  );

  const [shown, setShown] = useState(view.data);
  if (!view.isLoading && shown !== view.data) {
    setShown(view.data);
  }
  return { ...view, data: shown };
}
