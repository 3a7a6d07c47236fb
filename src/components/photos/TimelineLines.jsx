import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { layout, space } from '../../theme/tokens';
import { textStyles } from '../../theme/type';
import { formatDay, formatWeekday } from '../../utils/formatDate';
import { SkeletonBlock, SkeletonGroup } from '../ui/Skeleton';
import { Txt } from '../ui/Txt';
import { PhotoTile } from './PhotoTile';
import { PHOTO_GAP } from './photoTimeline';

const SKELETON_ROWS = [0, 1, 2, 3];

export function DayHeading({ day }) {
  const scale = useTextScale();
  const height =
    space.xxl + Math.ceil(textStyles.headingSmall.lineHeight * scale);
  return (
    <View style={[styles.heading, { height }]}>
      <Txt role="heading" variant="headingSmall" numberOfLines={1} compact>
        {formatDay(day)}
        <Txt color="textMuted" compact>{` · ${formatWeekday(day)}`}</Txt>
      </Txt>
    </View>
  );
}

/** `count` squares from position `start`. Those that `itemAt` lacks are blank. */
export function PhotoRow({ start, count, tileSize, itemAt, onOpen }) {
  function renderSquare(_, column) {
    const item = itemAt?.(start + column);
    return item ? (
      <PhotoTile
        key={column}
        item={item}
        index={start + column}
        size={tileSize}
        onOpen={onOpen}
      />
    ) : (
      <SkeletonBlock
        key={column}
        width={tileSize}
        height={tileSize}
        radius={0}
      />
    );
  }
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, renderSquare)}
    </View>
  );
}

export function TimelineSkeleton({ columns, tileSize }) {
  return (
    <SkeletonGroup>
      {SKELETON_ROWS.map(row => (
        <PhotoRow key={row} count={columns} tileSize={tileSize} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'flex-end',
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.sm,
  },
  row: {
    flexDirection: 'row',
    gap: PHOTO_GAP,
    paddingBottom: PHOTO_GAP,
    overflow: 'hidden',
  },
});
