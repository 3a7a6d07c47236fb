import { useLayoutEffect, useState } from 'react';
import { watchChannel } from '../../../channels/watchChannel';
import { useServices } from '../../../hooks/useServices';

/** Joins a channel, or returns to it where it is being cast. */
export function useChannelViewing(channel) {
  const services = useServices();
  const [viewing, setViewing] = useState(null);

  useLayoutEffect(() => {
    const underWay = services.video.get();
    const isTunedIn = underWay?.route().params.channel?.id === channel.id;
    const wanted = isTunedIn ? underWay : watchChannel(services, channel);
    setViewing(wanted);
    return services.video.show(wanted);
  }, [services, channel]);

  return viewing;
}
