import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { TileSkeleton } from './TileSkeleton';
import { useGrid } from './useGrid';

const SKELETON_LINES = [0, 1, 2];

/** One line of a grid of tiles that spans the page. */
export function TileLine({ style, children }) {
  return <View style={[styles.line, style]}>{children}</View>;
}

/** Holds a grid's place while its items load. */
export function GridSkeleton({ shape }) {
  const { columns, tileWidth } = useGrid(shape);
  return SKELETON_LINES.map(line => (
    <TileLine key={line}>
      {Array.from({ length: columns }, (_, column) => (
        <TileSkeleton key={column} shape={shape} width={tileWidth} />
      ))}
    </TileLine>
  ));
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: layout.tileGap,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.xl,
  },
});
