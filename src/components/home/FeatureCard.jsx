import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOutOfReach } from '../../hooks/useDownloads';
import { factsOf, remainingSecOf } from '../../lib/describeItem';
import { aboutKind } from '../../lib/itemKinds';
import { OverMedia } from '../../theme/ThemeProvider';
import { BLACK, scrimOpacity } from '../../theme/themes';
import { layout, radius, space } from '../../theme/tokens';
import { joinFacts, joinSpoken } from '../../utils/formatText';
import { Artwork } from '../media/Artwork';
import { useItemPress } from '../media/useItemPress';
import { Gradient } from '../ui/Gradient';
import { PlayButton } from '../ui/PlayButton';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

const POSTER_SHARE = 0.31;
const POSTER_MAX_WIDTH = 160;
const SCRIM = [
  { color: BLACK, opacity: 0.1, at: 0 },
  { color: BLACK, opacity: scrimOpacity.media, at: 0.4 },
];

/**
 * Home's one suggestion: a sharp poster on its own softened backdrop, and why
 * it is here. To a screen reader it is one button, with Play among its actions.
 */
export function FeatureCard({ item }) {
  const { width } = useWindowDimensions();
  const { play, pressProps } = useItemPress(item, {});
  const { shape, isVideo, isAudio } = aboutKind(item.kind);
  const isOutOfReach = useIsOutOfReach(item);
  const playLabel = remainingSecOf(item) ? 'Resume' : 'Play';

  return (
    <OverMedia>
      <Press
        feedback="card"
        style={styles.card}
        {...pressProps}
        label={joinSpoken(item.reason, pressProps.label)}
      >
        <Artwork
          item={item}
          shape="still"
          width={width}
          blur={10}
          radius={0}
          style={styles.backdrop}
        />
        <Gradient direction="right" stops={SCRIM} />
        <Artwork
          item={item}
          shape={shape === 'poster' ? shape : 'square'}
          width={Math.min(Math.round(width * POSTER_SHARE), POSTER_MAX_WIDTH)}
          radius={radius.cover}
        />
        <View style={styles.words}>
          <Txt variant="overline" numberOfLines={3}>
            {item.reason}
          </Txt>
          <Txt variant="headingLarge" numberOfLines={3}>
            {item.title}
          </Txt>
          <Txt variant="supporting" numberOfLines={2}>
            {joinFacts(factsOf(item), item.genres?.[0])}
          </Txt>
          {(isVideo || isAudio) && !isOutOfReach && (
            <PlayButton
              role="none"
              label={playLabel}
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
    minHeight: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: layout.pageEdge,
    padding: space.lg,
    borderRadius: radius.feature,
    overflow: 'hidden',
  },
  // Enlarged, since a blurred picture thins out at its edges.
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    width: 'auto',
    height: 'auto',
    transform: [{ scale: 1.2 }],
  },
  words: { flex: 1, gap: space.xs },
  play: { alignSelf: 'flex-start', marginTop: space.xs },
});
