import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useImports } from './useImports';

/** A text that changes whenever a run starts, ends or is taken back. */
const stampOfRuns = imports =>
  imports
    .filter(({ startedAt }) => startedAt)
    .map(({ id, state, doneAt }) => `${id} ${state} ${doneAt}`)
    .join();

function Watcher() {
  const { views } = useServices();
  const { data } = useImports();
  const stamp = data && stampOfRuns(data);
  const lastStamp = useRef(stamp);

  useEffect(() => {
    if (lastStamp.current !== undefined && lastStamp.current !== stamp) {
      views.invalidate();
    }
    lastStamp.current = stamp;
  }, [stamp, views]);
  return null;
}

/**
 * Reloads every view when an import has changed the library, also after the owner
 * has left the import's screen. It draws nothing.
 */
export function ImportWatcher() {
  const { profile } = useSession();
  return profile?.isOwner ? <Watcher /> : null;
}
