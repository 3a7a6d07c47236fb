import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { useScrollToTopRequest } from '../nav/scrollToTop';
import { useContentInsets } from '../nav/useContentInsets';
import { GUIDE_SIZES, isInSpan, openingMsOf, xOf } from './guideGeometry';
import { GuideRow } from './GuideRow';
import { GuideRuler } from './GuideRuler';
import { RowHeader } from './RowHeader';
import { useScrollWindow } from './useScrollWindow';

const NOW_SHARE_OF_WIDTH = 0.25;

function useGridOf(span) {
  const isTablet = useIsTablet();
  return useMemo(
    () => ({
      ...span,
      ...GUIDE_SIZES[isTablet ? 'tablet' : 'phone'],
      isTablet,
    }),
    [span, isTablet],
  );
}

/** The guide as a grid; see Guide.jsx. Only what is near the viewport is drawn. */
export function GuideGrid({
  rows,
  span,
  nowMs,
  onPressRow,
  onPressSlot,
  onEndReached,
  onBackToNow,
}) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { bottom } = useContentInsets();
  const grid = useGridOf(span);
  const { rowHeight, columnWidth } = grid;
  const across = useScrollWindow('x', width);
  const down = useScrollWindow('y', height);
  const timeScroller = useRef(null);
  const rowScroller = useRef(null);
  const hasOpened = useRef(false);
  useScrollToTopRequest(() => rowScroller.current.scrollTo({ y: 0 }));

  const firstRowNo = Math.floor(down.from / rowHeight);
  const endRowNo = Math.ceil(down.to / rowHeight);
  const nearRows = rows.slice(firstRowNo, endRowNo);
  const rowsAbove = { paddingTop: firstRowNo * rowHeight };
  const rowsHeight = rows.length * rowHeight;
  const holdsNow = isInSpan(nowMs, span);

  const reachEnd = useEffectEvent(onEndReached);
  useEffect(() => {
    if (endRowNo >= rows.length) {
      reachEnd();
    }
  }, [endRowNo, rows.length]);

  function showOpening() {
    const x =
      xOf(openingMsOf(span, nowMs), grid) -
      (width - columnWidth) * NOW_SHARE_OF_WIDTH;
    timeScroller.current.scrollTo({ x, animated: hasOpened.current });
    hasOpened.current = true;
  }

  return (
    <>
      <GuideRuler
        grid={grid}
        nowMs={nowMs}
        across={across}
        onPressNow={holdsNow ? showOpening : onBackToNow}
      />
      <Animated.ScrollView
        ref={rowScroller}
        testID="guide-rows"
        style={[styles.fill, { backgroundColor: colors.sunken }]}
        contentContainerStyle={[styles.body, { height: rowsHeight + bottom }]}
        {...down.scrollProps}
      >
        <View style={[rowsAbove, { width: columnWidth }]}>
          {nearRows.map(row => (
            <RowHeader
              key={row.id}
              row={row}
              grid={grid}
              onPressRow={onPressRow}
            />
          ))}
        </View>
        <Animated.ScrollView
          ref={timeScroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => hasOpened.current || showOpening()}
          style={styles.fill}
          {...across.scrollProps}
        >
          <View style={[rowsAbove, { width: xOf(grid.toMs, grid) }]}>
            {nearRows.map(row => (
              <GuideRow
                key={row.id}
                row={row}
                grid={grid}
                fromX={across.from}
                toX={across.to}
                nowMs={nowMs}
                scrollX={across.offset}
                onPressSlot={onPressSlot}
              />
            ))}
            {holdsNow && (
              <View
                style={[
                  styles.nowLine,
                  {
                    left: xOf(nowMs, grid),
                    height: rowsHeight,
                    backgroundColor: colors.brand,
                  },
                ]}
              />
            )}
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexDirection: 'row', paddingTop: space.hair },
  // The line is translucent, so that the titles under it stay readable.
  nowLine: {
    position: 'absolute',
    top: 0,
    width: 2,
    opacity: 0.45,
    pointerEvents: 'none',
  },
});
