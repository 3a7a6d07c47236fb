import { useCallback } from 'react';
import { useViewing } from '../../hooks/useViewing';
import { watchItem } from '../../playback/video/watchItem';

/** Plays what the Player route names, or rejoins it where it is being cast. */
export function useItemViewing({
  itemId,
  startSec,
  versionId,
  stillUrl,
  isInPlaylist,
}) {
  const choose = useCallback(
    (services, underWay) =>
      underWay?.route().params.itemId === itemId && startSec === undefined
        ? underWay
        : watchItem(services, {
            itemId,
            startSec,
            versionId,
            stillUrl,
            isInPlaylist,
          }),
    [itemId, startSec, versionId, stillUrl, isInPlaylist],
  );
  return useViewing(choose);
}
