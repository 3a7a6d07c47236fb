import { useLayoutEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Runs a viewing (see createVideo.js) for as long as its screen is open.
 * `choose(services, underWay)` starts a new one, or returns the one that is
 * under way on a Cast display. `choose` must be memoised.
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
