import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListX from 'lucide-react-native/icons/list-x';
import { mixedListFactsOf } from '../../lib/mixedListFacts';
import { ItemActionsSheet } from '../../overlays/ItemActionsSheet';
import { MenuRow } from '../../overlays/MenuRow';
import { openSheet } from '../../overlays/sheets';
import { formatTimeOfDay } from '../../utils/formatDate';
import { joinFacts } from '../../utils/formatText';
import { ItemRow } from '../media/ItemRow';
import { IconButton } from '../ui/IconButton';
import { SwipeToRemove } from '../ui/SwipeToRemove';

export function HistoryRow({ entry, onRemove }) {
  const { item, playedAt } = entry;
  const remove = () => onRemove(entry);

  function showActions() {
    const children = (
      <MenuRow icon={ListX} label="Remove from History" onPress={remove} />
    );
    openSheet(ItemActionsSheet, { item, children });
  }

  return (
    <SwipeToRemove onRemove={remove}>
      <ItemRow
        item={item}
        shape="square"
        caption={joinFacts(formatTimeOfDay(playedAt), mixedListFactsOf(item))}
        trailing={
          <IconButton
            icon={EllipsisVertical}
            color="textHint"
            label={`More for ${item.title}`}
            onPress={showActions}
          />
        }
      />
    </SwipeToRemove>
  );
}
