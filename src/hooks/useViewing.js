import { useLayoutEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Shows a viewing for as long as its screen is open. `choose(services, underWay)`
 * starts one, or gives back the one that is being cast. It must be memoised.
 */
export function useViewing(choose) {
  const services = useServices();
  const [viewing, setViewing] = useState(null);

  useLayoutEffect(() => {
    const chosen = choose(services, services.video.get());
    setViewing(chosen);
    return services.video.show(chosen);
  }, [services, choose]);

  return viewing;
}
