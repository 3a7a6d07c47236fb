import { useCallback, useEffect, useRef, useState } from 'react';

/**
 * Like `useServerView`, which needs an open profile, for the Profile picker, which has
 * none. It calls `load(signal)` whenever `key` changes, stores nothing, and shows the
 * last answer until the next one comes.
 */
export function useOwnerView(key, load) {
  const [answer, setAnswer] = useState({});
  const request = useRef(null);
  const latestLoad = useRef(load);
  useEffect(() => {
    latestLoad.current = load;
  });

  const run = useCallback(async (loader, dataIfFailed) => {
    request.current?.abort();
    request.current = new AbortController();
    const { signal } = request.current;
    setAnswer(({ data }) => ({ data }));
    const next = await loader(signal).then(
      data => ({ data }),
      error => ({ data: dataIfFailed, error }),
    );
    if (!signal.aborted) {
      request.current = null;
      setAnswer(next);
    }
  }, []);

  const refresh = useCallback(() => run(latestLoad.current), [run]);
  useEffect(() => {
    refresh();
    return () => request.current?.abort();
  }, [key, refresh]);

  /** Builds on the data with `grow(data, signal)`, unless a load is running. */
  function extend(grow) {
    if (!request.current) {
      run(signal => grow(answer.data, signal), answer.data);
    }
  }

  return { ...answer, refresh, extend };
}
