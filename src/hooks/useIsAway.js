import { useSession } from './useSession';

/**
 * Whether the server sees this phone as away from home. The phone can't tell by
 * itself when it is behind a proxy.
 */
export function useIsAway() {
  const { link, server } = useSession();
  return link === 'remote' || (link === 'home' && Boolean(server?.isAway));
}
