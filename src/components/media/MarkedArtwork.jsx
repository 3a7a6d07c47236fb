import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useIsDownloaded, useIsOutOfReach } from '../../hooks/useDownloads';
import { remainingSecOf } from '../../lib/describeItem';
import { OverMedia, useTheme } from '../../theme/ThemeProvider';
import { MEDIA_SCRIM } from '../../theme/themes';
import { opacity, space } from '../../theme/tokens';
import { formatClock } from '../../utils/formatDuration';
import { Badge } from '../ui/Badge';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Artwork } from './Artwork';

// Two marks of the full size overflow a row's thumbnail.
const SMALL_MARKS_BELOW_WIDTH = 64;

function Mark({ icon, isSmall }) {
  const { colors } = useTheme();
  return (
    <Disc size={isSmall ? 16 : 22} fill={colors.ground}>
      <Icon
        icon={icon}
        color="brand"
        size={isSmall ? 10 : 13}
        strokeWidth={2.6}
      />
    </Disc>
  );
}

/**
 * Artwork with its watched tick, downloaded arrow, progress and running time.
 * It dims while the item cannot play. A screen reader gets all this from the
 * tile or row round it.
 */
export function MarkedArtwork({
  item,
  isWatched,
  showsDuration = false,
  showsArrow = true,
  ...artworkProps
}) {
  const isDownloaded = useIsDownloaded(item);
  const isOutOfReach = useIsOutOfReach(item);
  const isSmall = artworkProps.width < SMALL_MARKS_BELOW_WIDTH;
  return (
    <Artwork
      item={item}
      style={isOutOfReach && styles.dimmed}
      {...artworkProps}
    >
      <OverMedia>
        <View style={styles.marks}>
          {showsArrow && isDownloaded && (
            <Mark icon={ArrowDown} isSmall={isSmall} />
          )}
          {isWatched && <Mark icon={Check} isSmall={isSmall} />}
        </View>
        {showsDuration && item.durationSec > 0 && (
          <Badge
            tone="scrim"
            label={formatClock(item.durationSec)}
            style={styles.duration}
          />
        )}
        {showsDuration && item.isLive && (
          <Badge tone="negative" label="Live" style={styles.duration} />
        )}
        {remainingSecOf(item) > 0 && (
          <ProgressBar
            fraction={item.progress.positionSec / item.durationSec}
            style={styles.progress}
          />
        )}
      </OverMedia>
    </Artwork>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: opacity.disabled },
  marks: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    flexDirection: 'row',
    gap: space.xxs,
  },
  duration: { position: 'absolute', right: space.sm, bottom: 10 },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: 0,
    backgroundColor: MEDIA_SCRIM,
  },
});
