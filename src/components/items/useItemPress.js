import { aboutKind } from '../../../contract/kinds';
import { useIsDownloaded } from '../../hooks/useDownloads';
import { useOpenItem } from '../../hooks/useOpenItem';
import { spokenPhraseOf } from '../../lib/describeItem';
import { openSheet } from '../../stores/sheets';
import { ItemActionsSheet } from './ItemActionsSheet';
import { useItemMarks } from './useItemMarks';

const SCREEN_READER_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

/**
 * What a tile and a row share: a tap opens the item, and a long press shows its
 * actions. `place` names the list that the item is in, such as 'continue',
 * since some actions are offered only there. `menuRows` are further actions
 * from that list.
 */
export function useItemPress(listed, { onPress, place, menuRows }) {
  const { openItem, playItem } = useOpenItem();
  const { item, ...marks } = useItemMarks(listed);
  const isWatched = marks.isWatched && !aboutKind(item.kind).isMusic;
  const isDownloaded = useIsDownloaded(item);
  const hasActions = item.kind !== 'person';
  const showActions = hasActions
    ? () =>
        openSheet(ItemActionsSheet, { item: listed, place, children: menuRows })
    : undefined;

  return {
    item,
    isWatched,
    showActions,
    play: () => playItem(item),
    pressProps: {
      label: spokenPhraseOf(item, { isWatched, isDownloaded }),
      onPress: () => (onPress ?? openItem)(item),
      onLongPress: showActions,
      accessibilityActions: hasActions ? SCREEN_READER_ACTIONS : undefined,
      onAccessibilityAction: showActions,
    },
  };
}
