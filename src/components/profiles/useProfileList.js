import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/**
 * The stored profiles, which it refreshes in the background. They are null
 * before the first answer.
 */
export function useProfileList() {
  const services = useServices();
  const { profiles, link } = useSession();
  const [error, setError] = useState(null);

  const refresh = useCallback(() => {
    setError(null);
    services.profiles.refresh().catch(setError);
  }, [services]);
  useEffect(refresh, [refresh, link]);

  // An empty list means a new server, or a device with no profiles. Only the
  // server knows which.
  const hasNone = profiles?.length === 0;
  useEffect(() => {
    if (hasNone) {
      services.pairing.refreshServer().catch(setError);
    }
  }, [hasNone, services]);

  return { profiles, error, refresh };
}
