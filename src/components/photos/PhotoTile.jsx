import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { OverMedia } from '../../theme/ThemeProvider';
import { MEDIA_SCRIM } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { formatClock } from '../../utils/formatDuration';
import { useItemMarks } from '../items/useItemMarks';
import { useItemPress } from '../items/useItemPress';
import { Artwork } from '../media/Artwork';
import { Badge } from '../ui/Badge';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';

/** One square of a timeline. A tap calls `onOpen(item, index)`. */
export const PhotoTile = memo(function TimelineTile({
  item,
  index,
  size,
  onOpen,
}) {
  const { isFavorite } = useItemMarks(item);
  const { pressProps } = useItemPress(item, {
    onPress: () => onOpen(item, index),
  });
  const label = joinSpoken(pressProps.label, isFavorite && 'favorite');

  return (
    <Press feedback="row" {...pressProps} label={label}>
      <Artwork
        item={{ ...item, title: '' }}
        shape="square"
        width={size}
        radius={0}
      >
        {item.durationSec > 0 && (
          <Badge
            tone="scrim"
            label={formatClock(item.durationSec)}
            style={styles.length}
          />
        )}
        {isFavorite && (
          <OverMedia>
            <Disc size={22} fill={MEDIA_SCRIM} style={styles.heart}>
              <Icon icon={Heart} size={12} filled />
            </Disc>
          </OverMedia>
        )}
      </Artwork>
    </Press>
  );
});

const styles = StyleSheet.create({
  length: { position: 'absolute', right: space.xs, bottom: space.xs },
  heart: { position: 'absolute', left: space.xs, bottom: space.xs },
});
