import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { joinFacts, joinSpoken } from '../../../contract/wording/formatText';
import { useCanPlay } from '../../hooks/useCanPlay';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useHasLargeText } from '../../hooks/useTextScale';
import { factsOf, playWordOf } from '../../lib/describeItem';
import { OverMedia } from '../../theme/ThemeProvider';
import { BLACK, scrimOpacity } from '../../theme/themes';
import { layout, radius, space } from '../../theme/tokens';
import { useItemPress } from '../items/useItemPress';
import { Artwork } from '../media/Artwork';
import { usePageWidth } from '../media/usePageWidth';
import { Gradient } from '../ui/Gradient';
import { PlayButton } from '../ui/PlayButton';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

export const FEATURE_HEIGHT = { phone: 200, tablet: 340 };

const POSTER_SHARE = 0.31;
const POSTER_MAX_WIDTH = 184;

const shade = (at, opacity = scrimOpacity.media) => ({
  color: BLACK,
  opacity,
  at,
});

/** The scrim for each place that the words may take. */
const SCRIMS = {
  right: [shade(0, 0.1), shade(0.4)],
  left: [shade(0, 0.8), shade(0.45), shade(0.65, 0.2), shade(0.85, 0)],
  across: [shade(0), shade(1)],
};

function Poster({ item }) {
  const { shape } = aboutKind(item.kind);
  const width = Math.round(usePageWidth() * POSTER_SHARE);
  return (
    <Artwork
      item={item}
      shape={shape === 'poster' ? shape : 'square'}
      width={Math.min(width, POSTER_MAX_WIDTH)}
      radius={radius.cover}
    />
  );
}

/**
 * Home's one suggestion, and why it is here: a poster on its softened backdrop
 * or, on a tablet, the backdrop itself. To a screen reader it is one button.
 */
export function FeatureCard({ item }) {
  const width = usePageWidth();
  const isTablet = useIsTablet();
  const side = isTablet ? 'left' : 'right';
  const wordsAt = useHasLargeText() ? 'across' : side;
  const isSharp = isTablet && Boolean(item.backdropUrl);
  const { play, pressProps } = useItemPress(item, {});
  const canPlay = useCanPlay(item);

  return (
    <OverMedia>
      <Press
        feedback="card"
        style={[styles.card, isTablet && styles.wideCard]}
        {...pressProps}
        label={joinSpoken(item.reason, pressProps.label)}
      >
        <Artwork
          item={item}
          shape="still"
          width={width}
          blur={isSharp ? undefined : 10}
          radius={0}
          style={styles.backdrop}
        />
        <Gradient direction="right" stops={SCRIMS[wordsAt]} />
        {!isSharp && wordsAt !== 'across' && <Poster item={item} />}
        <View style={[styles.words, wordsAt === 'left' && styles.atLeft]}>
          <Txt variant="overline" numberOfLines={3}>
            {item.reason}
          </Txt>
          <Txt
            variant={isTablet ? 'displaySmall' : 'headingLarge'}
            numberOfLines={3}
          >
            {item.title}
          </Txt>
          <Txt variant="supporting" numberOfLines={2}>
            {joinFacts(factsOf(item), item.genres?.[0])}
          </Txt>
          {canPlay && (
            <PlayButton
              role="none"
              label={playWordOf(item)}
              onPress={play}
              style={styles.play}
            />
          )}
        </View>
      </Press>
    </OverMedia>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: FEATURE_HEIGHT.phone,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: layout.pageEdge,
    padding: space.lg,
    borderRadius: radius.feature,
    overflow: 'hidden',
  },
  wideCard: {
    minHeight: FEATURE_HEIGHT.tablet,
    flexDirection: 'row-reverse',
    padding: space.huge,
  },
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    width: 'auto',
    height: 'auto',
  },
  words: { flex: 1, gap: space.xs },
  atLeft: { maxWidth: '44%', marginRight: 'auto', gap: space.sm },
  play: { alignSelf: 'flex-start', marginTop: space.xs },
});
