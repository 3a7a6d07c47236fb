import { useSession } from './useSession';

/** Whether the server takes this phone for away. Only the server can tell that of a proxy. */
export function useIsAway() {
  const { link, server } = useSession();
  return link === 'remote' || (link === 'home' && Boolean(server?.isAway));
}
