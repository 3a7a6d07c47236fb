import { useServices } from './useServices';
import { useStore } from './useStore';

/** `{ server, profiles, profile, link }`; link is home, remote or offline. */
export function useSession() {
  const { session, transport } = useServices();
  const { server, profiles, profile } = useStore(session);
  const { link } = useStore(transport);
  return { server, profiles, profile, link };
}
