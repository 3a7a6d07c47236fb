import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListStart from 'lucide-react-native/icons/list-start';
import ListX from 'lucide-react-native/icons/list-x';
import { useServices } from '../../hooks/useServices';
import { MenuRow } from '../../overlays/MenuRow';
import { showRemovalToast } from '../../overlays/removalToast';
import { creditOf } from '../../playback/audio/musicState';
import { currentIndexOf, indexOfKey } from '../../playback/audio/queue';
import { Sheet } from '../ui/Sheet';

const moveBy =
  step =>
  (music, { key }) =>
    music.move(key, Math.max(0, indexOfKey(music.state.get(), key) + step));

function moveToNext(music, { key, item }) {
  const queue = music.state.get();
  const currentIndex = currentIndexOf(queue);
  if (key === queue.currentKey) {
    music.playNext([item]);
  } else {
    const isPlayed = indexOfKey(queue, key) < currentIndex;
    music.move(key, isPlayed ? currentIndex : currentIndex + 1);
  }
}

export const removeEntry = (music, { key, item }) =>
  showRemovalToast({ list: music, title: item.title, undo: music.remove(key) });

/** What can be done to a queue's entry without dragging it. */
export const ENTRY_ACTIONS = [
  { label: 'Play next', icon: ListStart, run: moveToNext },
  { label: 'Move up', icon: ArrowUp, run: moveBy(-1) },
  { label: 'Move down', icon: ArrowDown, run: moveBy(1) },
  { label: 'Remove from queue', icon: ListX, run: removeEntry },
];

export function QueueEntrySheet({ entry }) {
  const { music } = useServices();
  return (
    <Sheet title={entry.item.title} subtitle={creditOf(entry.item)}>
      {ENTRY_ACTIONS.map(({ label, icon, run }) => (
        <MenuRow
          key={label}
          icon={icon}
          label={label}
          onPress={() => run(music, entry)}
        />
      ))}
    </Sheet>
  );
}
