import { creditOf } from '../../playback/audio/musicState';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { useQueueEntryActions } from './useQueueEntryActions';

export function QueueEntrySheet({ entry }) {
  const { actions } = useQueueEntryActions(entry);
  return (
    <Sheet title={entry.item.title} subtitle={creditOf(entry.item)}>
      {actions.map(action => (
        <MenuRow key={action.label} {...action} />
      ))}
    </Sheet>
  );
}
