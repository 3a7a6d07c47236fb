import FileX from 'lucide-react-native/icons/file-x';
import ListMinus from 'lucide-react-native/icons/list-minus';
import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useCurrentItem } from '../../hooks/useCurrentItem';
import { useIsCurrentAudio } from '../../hooks/useMusic';
import { useHasLargeText, useTextScale } from '../../hooks/useTextScale';
import { spokenPhraseOf } from '../../lib/describeItem';
import { mixedListFactsOf } from '../../lib/mixedListFacts';
import { openSheet } from '../../stores/sheets';
import { radius, space } from '../../theme/tokens';
import { MarkedArtwork } from '../media/MarkedArtwork';
import { ReorderableRow } from '../media/ReorderableRow';
import { shapes } from '../media/shapes';
import { Mosaic } from '../playlistPicker/Mosaic';
import { reorderActionsOf } from '../ui/reorderActions';
import { Txt } from '../ui/Txt';
import { EntryActionsSheet } from './EntryActionsSheet';

const PICTURE_SIZE = shapes.square.rowWidth;
// Two lines of a name over one of facts.
const WORDS_HEIGHT = 62;

/** Rows share one height, so that a list of thousands need not measure them. */
export function useEntryHeight() {
  const scale = useTextScale();
  return PixelRatio.roundToNearestPixel(WORDS_HEIGHT * scale + space.sm);
}

function Picture({ item, isWatched }) {
  return item.whyUnavailable ? (
    <Mosaic icon={FileX} size={PICTURE_SIZE} />
  ) : (
    <MarkedArtwork
      item={item}
      shape="square"
      width={PICTURE_SIZE}
      radius={radius.thumbnail}
      isWatched={isWatched}
    />
  );
}

function spokenLabelOf(item, { isWatched, isCurrent }) {
  return item.whyUnavailable
    ? joinSpoken(item.title, item.whyUnavailable)
    : joinSpoken(
        spokenPhraseOf(item, { isWatched }),
        isCurrent && 'now playing',
      );
}

function Words({ item, isCurrent }) {
  const { whyUnavailable } = item;
  const color = isCurrent ? 'brand' : 'textMain';
  return (
    <View style={styles.words}>
      <Txt
        variant="itemName"
        color={whyUnavailable ? 'textHint' : color}
        numberOfLines={2}
      >
        {item.title}
      </Txt>
      <Txt variant="supporting" color="textMuted" numberOfLines={1}>
        {whyUnavailable ?? mixedListFactsOf(item)}
      </Txt>
    </View>
  );
}

/** Entry `index` of `count`. A tap plays from it, and its handle calls `onLift`. */
export const EntryRow = memo(function Entry({
  item: listed,
  index,
  count,
  isLifted,
  edits,
  onPlay,
  onLift,
}) {
  const item = useCurrentItem(listed);
  const isWatched = item.isWatched && aboutKind(item.kind).isWatchable;
  const isCurrent = useIsCurrentAudio(item);
  const hasLargeText = useHasLargeText();
  const height = useEntryHeight();
  const onRemove = () => edits.remove(index, item.title);
  const actions = [
    ...reorderActionsOf({ index, count, onMove: to => edits.move(index, to) }),
    { label: 'Remove from playlist', icon: ListMinus, onPress: onRemove },
  ];
  const showActions = () =>
    openSheet(EntryActionsSheet, { item: listed, actions });

  return (
    <ReorderableRow
      title={item.title}
      label={spokenLabelOf(item, { isWatched, isCurrent })}
      onPress={item.whyUnavailable ? showActions : () => onPlay(index)}
      onLongPress={showActions}
      actions={actions}
      isLifted={isLifted}
      onLift={onLift}
      onRemove={onRemove}
      onMore={showActions}
      style={{ height }}
    >
      {!hasLargeText && <Picture item={item} isWatched={isWatched} />}
      <Words item={item} isCurrent={isCurrent} />
    </ReorderableRow>
  );
});

const styles = StyleSheet.create({
  words: { flex: 1, gap: space.hair },
});
