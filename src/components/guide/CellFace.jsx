import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { layout, radius, space } from '../../theme/tokens';

/** A narrower cell has room for a title alone, and for less padding. */
export const FACTS_FROM_WIDTH = 80;

const MARGIN = 1;
const BORDER = 1;
// Words that cling give up their width in steps, so that scrolling seldom lays them out.
const SHRINK_STEP = 8;

const paddingOf = width => (width < FACTS_FROM_WIDTH ? space.xxs : space.sm);

/** The room for words in a cell of this `width`. */
export const wordsWidthOf = width =>
  width - 2 * (MARGIN + BORDER + paddingOf(width));

/**
 * A cell's surface. As the cell scrolls off to the left, its words stay in view for
 * as long as they have room. They narrow as they move, so the edge cuts no letter.
 */
export function CellFace({
  fill,
  edge = 'transparent',
  left,
  width,
  scrollX,
  children,
}) {
  const furthest = Math.max(0, width - layout.minTarget);
  const cling = useAnimatedStyle(() => {
    const hidden = Math.max(0, scrollX.value - left);
    const translateX = Math.min(hidden, furthest);
    return {
      opacity: hidden > furthest ? 0 : 1,
      marginRight: Math.ceil(translateX / SHRINK_STEP) * SHRINK_STEP,
      transform: [{ translateX }],
    };
  }, [furthest, left, scrollX]);

  return (
    <View style={[styles.face, { backgroundColor: fill, borderColor: edge }]}>
      <Animated.View
        style={[styles.words, { paddingHorizontal: paddingOf(width) }, cling]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

export const placeOfCell = ({ left, width }) => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  left,
  width,
});

const styles = StyleSheet.create({
  face: {
    flex: 1,
    margin: MARGIN,
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: BORDER,
    overflow: 'hidden',
  },
  words: { gap: space.hair },
});
