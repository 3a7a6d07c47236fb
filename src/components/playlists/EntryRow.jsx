import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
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
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { MarkedArtwork } from '../media/MarkedArtwork';
import { shapes } from '../media/shapes';
import { Mosaic } from '../playlistPicker/Mosaic';
import { DragHandle } from '../ui/DragHandle';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { reorderActionsOf, spokenActionProps } from '../ui/reorderActions';
import { SwipeToRemove } from '../ui/SwipeToRemove';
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

function Summary({ item: listed, ...pressProps }) {
  const item = useCurrentItem(listed);
  const { whyUnavailable } = item;
  const isWatched = item.isWatched && aboutKind(item.kind).isWatchable;
  const isCurrent = useIsCurrentAudio(item);
  const hasLargeText = useHasLargeText();
  const ink = isCurrent ? 'brand' : 'textMain';
  const label = whyUnavailable
    ? joinSpoken(item.title, whyUnavailable)
    : joinSpoken(
        spokenPhraseOf(item, { isWatched }),
        isCurrent && 'now playing',
      );

  return (
    <Press feedback="row" label={label} style={styles.summary} {...pressProps}>
      {!hasLargeText && <Picture item={item} isWatched={isWatched} />}
      <View style={styles.words}>
        <Txt
          variant="itemName"
          color={whyUnavailable ? 'textHint' : ink}
          numberOfLines={2}
        >
          {item.title}
        </Txt>
        <Txt variant="supporting" color="textMuted" numberOfLines={1}>
          {whyUnavailable ?? mixedListFactsOf(item)}
        </Txt>
      </View>
    </Press>
  );
}

/** Entry `index` of `count`. A tap plays from it, and its handle calls `onLift`. */
export const EntryRow = memo(function Entry({
  item,
  index,
  count,
  isLifted,
  edits,
  onPlay,
  onLift,
}) {
  const { colors } = useTheme();
  const height = useEntryHeight();
  const onRemove = () => edits.remove(index, item.title);
  const actions = [
    ...reorderActionsOf({ index, count, onMove: to => edits.move(index, to) }),
    { label: 'Remove from playlist', icon: ListMinus, onPress: onRemove },
  ];
  const showActions = () => openSheet(EntryActionsSheet, { item, actions });

  return (
    <SwipeToRemove enabled={!isLifted} onRemove={onRemove}>
      <View
        style={[
          styles.row,
          { height },
          isLifted && { backgroundColor: colors.brandWash },
        ]}
      >
        <Summary
          item={item}
          onPress={item.whyUnavailable ? showActions : () => onPlay(index)}
          onLongPress={showActions}
          {...spokenActionProps(actions)}
        />
        <IconButton
          icon={EllipsisVertical}
          color="textHint"
          label={`More for ${item.title}`}
          onPress={showActions}
        />
        <DragHandle
          title={item.title}
          isLifted={isLifted}
          onLift={onLift}
          onShowMoves={showActions}
        />
      </View>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.pageEdge,
    paddingRight: space.sm,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  words: { flex: 1, gap: space.hair },
});
