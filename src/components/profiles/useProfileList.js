import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** The stored profiles (null before the first answer), refreshed behind them. */
export function useProfileList() {
  const services = useServices();
  const { profiles, link } = useSession();
  const [error, setError] = useState(null);

  const refresh = useCallback(() => {
    setError(null);
    services.profiles.refresh().catch(setError);
  }, [services]);
  useEffect(refresh, [refresh, link]);

  // Only the server can say whether it is new, or this device is tied to no profile.
  const hasNone = profiles?.length === 0;
  useEffect(() => {
    if (hasNone) {
      services.pairing.refreshServer().catch(setError);
    }
  }, [hasNone, services]);

  return { profiles, error, refresh };
}
