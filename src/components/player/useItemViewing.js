import { useLayoutEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { watchItem } from '../../playback/video/watchItem';

/** Plays what the Player route names, or rejoins it where it is being cast. */
export function useItemViewing({
  itemId,
  startSec,
  versionId,
  stillUrl,
  isInPlaylist,
}) {
  const services = useServices();
  const [viewing, setViewing] = useState(null);

  useLayoutEffect(() => {
    const underWay = services.video.get();
    const isRejoining =
      underWay?.route().params.itemId === itemId && startSec === undefined;
    const wanted = isRejoining
      ? underWay
      : watchItem(services, {
          itemId,
          startSec,
          versionId,
          stillUrl,
          isInPlaylist,
        });
    setViewing(wanted);
    return services.video.show(wanted);
  }, [services, itemId, startSec, versionId, stillUrl, isInPlaylist]);

  return viewing;
}
