import ListX from 'lucide-react-native/icons/list-x';
import { joinFacts } from '../../../contract/wording/formatText';
import { mixedListFactsOf } from '../../lib/mixedListFacts';
import { formatTimeOfDay } from '../../utils/formatDate';
import { ItemRow } from '../items/ItemRow';
import { MenuRow } from '../ui/MenuRow';
import { SwipeToRemove } from '../ui/SwipeToRemove';

export function HistoryRow({ entry, onRemove }) {
  const { item, playedAt } = entry;
  const remove = () => onRemove(entry);

  return (
    <SwipeToRemove onRemove={remove}>
      <ItemRow
        item={item}
        shape="square"
        caption={joinFacts(formatTimeOfDay(playedAt), mixedListFactsOf(item))}
        menuRows={
          <MenuRow icon={ListX} label="Remove from History" onPress={remove} />
        }
      />
    </SwipeToRemove>
  );
}
