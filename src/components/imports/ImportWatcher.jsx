import { useSession } from '../../hooks/useSession';
import { useImports } from './useImports';

function Watcher() {
  useImports();
  return null;
}

/** Draws nothing. It lets the owner browse during an import, and see the result when it ends. */
export function ImportWatcher() {
  const { profile } = useSession();
  return profile?.isOwner ? <Watcher /> : null;
}
