import { aboutKind } from '../../contract/kinds';
import { useIsOutOfReach } from './useDownloads';

/** Whether to offer Play for an item just now. */
export function useCanPlay(item) {
  const { isVideo, isAudio } = aboutKind(item.kind);
  const { isPlayable = true } = item;
  const isOutOfReach = useIsOutOfReach(item);
  return Boolean(isVideo || isAudio) && isPlayable && !isOutOfReach;
}
