import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { keepUnitsWhole } from '../../../contract/wording/formatText';
import { useCanPlay } from '../../hooks/useCanPlay';
import {
  playWordOf,
  remainingSecOf,
  tileCaptionOf,
  tileNameOf,
} from '../../lib/describeItem';
import { layout, space } from '../../theme/tokens';
import { MarkedArtwork } from '../media/MarkedArtwork';
import { heightOf, shapes } from '../media/shapes';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { useItemPress } from './useItemPress';

const PLAY_DISC_INSET = 10;

/**
 * An item's artwork over its name and a caption. A tap opens the item, unless
 * `onPress(item)` is given. A wide tile of a video also has a Play button.
 */
export const Tile = memo(function ItemTile({
  item: listed,
  shape = aboutKind(listed.kind).shape,
  width = shapes[shape].railWidth,
  name = tileNameOf(listed),
  caption: givenCaption,
  place,
  onPress,
}) {
  const { item, isWatched, play, pressProps } = useItemPress(listed, {
    onPress,
    place,
  });
  const canPlay = useCanPlay(item);
  const isStill = shape === 'still';
  const caption = givenCaption ?? tileCaptionOf(item, { isWide: isStill });
  const isStarted = remainingSecOf(item) > 0;
  const align = shape === 'circle' ? 'center' : undefined;
  const playDiscTop =
    heightOf(shape, width) - layout.minTarget - PLAY_DISC_INSET;

  return (
    <View style={{ width }}>
      <Press feedback={isStill ? 'card' : 'control'} {...pressProps}>
        <MarkedArtwork
          item={item}
          shape={shape}
          width={width}
          isWatched={isWatched}
          showsDuration={isStill && !isStarted}
        />
        <View style={styles.words}>
          <Txt variant="tileName" align={align} numberOfLines={isStill ? 1 : 2}>
            {name}
          </Txt>
          {Boolean(caption) && (
            <Txt
              variant="caption"
              color="textMuted"
              align={align}
              numberOfLines={shape === 'circle' ? 2 : 3}
            >
              {keepUnitsWhole(caption)}
            </Txt>
          )}
        </View>
      </Press>
      {isStill && canPlay && aboutKind(item.kind).isVideo && (
        <IconButton
          variant="scrim"
          icon={Play}
          filled
          label={`${playWordOf(item)} ${item.title}`}
          onPress={play}
          style={[styles.playDisc, { top: playDiscTop }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  words: { gap: space.hair, paddingTop: space.sm },
  playDisc: { position: 'absolute', left: space.sm },
});
