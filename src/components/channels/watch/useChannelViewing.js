import { useCallback } from 'react';
import { watchChannel } from '../../../channels/watchChannel';
import { useViewing } from '../../../hooks/useViewing';
import { watchLive } from '../../../live/watchLive';

/** Joins a channel or a live item, or returns to it where it is being cast. */
export function useChannelViewing(channel, atMs) {
  const choose = useCallback(
    (services, underWay) => {
      const isTunedIn = underWay?.route().params.channel?.id === channel.id;
      const watch = channel.isLive ? watchLive : watchChannel;
      return isTunedIn ? underWay : watch(services, channel, atMs);
    },
    [channel, atMs],
  );
  return useViewing(choose);
}
