import ListStart from 'lucide-react-native/icons/list-start';
import ListX from 'lucide-react-native/icons/list-x';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { currentIndexOf, indexOfKey } from '../../playback/audio/queue';
import { showRemovalToast } from '../../stores/removalToast';
import { reorderActionsOf } from '../ui/reorderActions';

/** `remove()`, and the `actions` that an entry of the queue offers with no gesture. */
export function useQueueEntryActions({ key, item }) {
  const { music } = useServices();
  const index = useMusic(now => indexOfKey(now, key));
  const currentIndex = useMusic(currentIndexOf);
  const count = useMusic(now => now.entries.length);

  const onMove = to => music.move(key, to);
  const remove = () =>
    showRemovalToast({
      list: music,
      title: item.title,
      undo: music.remove(key),
    });
  const playNext = {
    label: 'Play next',
    icon: ListStart,
    onPress: () =>
      onMove(index < currentIndex ? currentIndex : currentIndex + 1),
  };
  const isOnOrNext = index === currentIndex || index === currentIndex + 1;

  return {
    remove,
    actions: [
      ...(isOnOrNext ? [] : [playNext]),
      ...reorderActionsOf({ index, count, onMove }),
      { label: 'Remove from queue', icon: ListX, onPress: remove },
    ],
  };
}
