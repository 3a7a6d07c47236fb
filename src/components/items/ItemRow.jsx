import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { keepUnitsWhole } from '../../../contract/wording/formatText';
import { useIsCurrentAudio } from '../../hooks/useMusic';
import { useHasLargeText } from '../../hooks/useTextScale';
import { factsOf } from '../../lib/describeItem';
import { radius, space } from '../../theme/tokens';
import { MarkedArtwork } from '../media/MarkedArtwork';
import { RowFrame } from '../media/RowFrame';
import { shapes } from '../media/shapes';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { useItemPress } from './useItemPress';

const WIDEST_BESIDE_LARGE_TEXT = 72;

/**
 * An item in a list that spans the page: artwork, `name` and `caption` (text or
 * nested Txt), any children under them, and a "more" button or `trailing`.
 */
export const ItemRow = memo(function ListedItem({
  item: listed,
  shape = aboutKind(listed.kind).shape,
  artworkWidth = shapes[shape].rowWidth,
  name = listed.title,
  caption: givenCaption,
  place,
  menuRows,
  onPress,
  trailing,
  style,
  children,
}) {
  const { item, isWatched, showActions, pressProps } = useItemPress(listed, {
    onPress,
    place,
    menuRows,
  });
  const caption = givenCaption ?? factsOf(item);
  const ink = useIsCurrentAudio(item) ? 'brand' : 'textMain';
  const widest = useHasLargeText() ? WIDEST_BESIDE_LARGE_TEXT : Infinity;

  return (
    <RowFrame
      item={item}
      onMore={showActions}
      trailing={trailing}
      style={style}
    >
      <Press feedback="row" style={styles.main} {...pressProps}>
        <MarkedArtwork
          item={item}
          shape={shape}
          width={Math.min(artworkWidth, widest)}
          radius={shape === 'circle' ? radius.pill : radius.thumbnail}
          isWatched={isWatched}
          showsArrow={place !== 'downloads'}
        />
        <View style={styles.words}>
          <Txt variant="itemName" color={ink} numberOfLines={2}>
            {name}
          </Txt>
          {Boolean(caption) && (
            <Txt variant="supporting" color="textMuted" numberOfLines={2}>
              {typeof caption === 'string' ? keepUnitsWhole(caption) : caption}
            </Txt>
          )}
          {children}
        </View>
      </Press>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: space.xs,
  },
  words: { flex: 1, gap: space.hair },
});
