import { useLayoutEffect, useState } from 'react';
import { watchChannel } from '../../../channels/watchChannel';
import { useServices } from '../../../hooks/useServices';
import { watchLive } from '../../../live/watchLive';

/** Joins a channel or a live item, or returns to it where it is being cast. */
export function useChannelViewing(channel) {
  const services = useServices();
  const [viewing, setViewing] = useState(null);

  useLayoutEffect(() => {
    const underWay = services.video.get();
    const isTunedIn = underWay?.route().params.channel?.id === channel.id;
    const watch = channel.isLive ? watchLive : watchChannel;
    const wanted = isTunedIn ? underWay : watch(services, channel);
    setViewing(wanted);
    return services.video.show(wanted);
  }, [services, channel]);

  return viewing;
}
