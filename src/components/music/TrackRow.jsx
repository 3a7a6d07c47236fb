import ArrowDown from 'lucide-react-native/icons/arrow-down';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useIsDownloaded, useIsOutOfReach } from '../../hooks/useDownloads';
import { useIsCurrentAudio } from '../../hooks/useMusic';
import { iconSize, opacity, radius, space } from '../../theme/tokens';
import { formatClock, speakDuration } from '../../utils/formatDuration';
import { useItemPress } from '../items/useItemPress';
import { MarkedArtwork } from '../media/MarkedArtwork';
import { RowFrame } from '../media/RowFrame';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

/**
 * A track, in `brand` while it is the current one. In its album (`place`) it
 * leads with its number, and elsewhere with its cover.
 */
export function TrackRow({ track, caption, place, onPlay }) {
  const isCurrent = useIsCurrentAudio(track);
  const isDownloaded = useIsDownloaded(track);
  const isOutOfReach = useIsOutOfReach(track);
  const { pressProps, showActions } = useItemPress(track, {
    onPress: onPlay,
    place,
  });
  const label = joinSpoken(
    track.title,
    caption,
    speakDuration(track.durationSec),
    isDownloaded && 'downloaded',
    isCurrent && 'now playing',
  );

  return (
    <RowFrame item={track} onMore={showActions}>
      <Press feedback="row" {...pressProps} label={label} style={styles.main}>
        {place === 'album' ? (
          <Txt
            variant="supporting"
            color={isCurrent ? 'brand' : 'textHint'}
            style={styles.number}
          >
            {track.trackNo ?? '·'}
          </Txt>
        ) : (
          <MarkedArtwork item={track} width={44} radius={radius.thumbnail} />
        )}
        <View style={[styles.words, isOutOfReach && styles.dimmed]}>
          <Txt
            variant="itemName"
            color={isCurrent ? 'brand' : 'textMain'}
            numberOfLines={2}
          >
            {track.title}
          </Txt>
          {Boolean(caption) && (
            <Txt variant="supporting" color="textMuted" numberOfLines={1}>
              {caption}
            </Txt>
          )}
        </View>
        {isCurrent && <Icon icon={AudioLines} color="brand" />}
        {isDownloaded && place === 'album' && (
          <Icon icon={ArrowDown} size={iconSize.small} color="brand" />
        )}
        <Txt variant="caption" color="textHint">
          {formatClock(track.durationSec)}
        </Txt>
      </Press>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  number: { minWidth: 18 },
  dimmed: { opacity: opacity.disabled },
  words: { flex: 1 },
});
