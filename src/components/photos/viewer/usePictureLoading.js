import { useCallback, useState } from 'react';

// Only the open photo and its neighbours are ever asked about.
const REMEMBERED = 12;

/** Whether each photo's sharp copy has 'loaded' or 'failed'. `retry` starts a new `attempt`. */
export function usePictureLoading() {
  const [latest, setLatest] = useState([]);
  const [attempt, setAttempt] = useState(0);

  const note = useCallback((id, outcome) => {
    setLatest(earlier =>
      [{ id, outcome }, ...earlier.filter(other => other.id !== id)].slice(
        0,
        REMEMBERED,
      ),
    );
  }, []);

  return {
    attempt,
    note,
    outcomeOf: item => latest.find(({ id }) => id === item?.id)?.outcome,
    retry() {
      setLatest([]);
      setAttempt(attempt + 1);
    },
  };
}
