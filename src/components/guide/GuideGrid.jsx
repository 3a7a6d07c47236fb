import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLUMN_WIDTH, ROW_HEIGHT, xOf } from '../../lib/guideGeometry';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { useScrollToTopRequest } from '../nav/scrollToTop';
import { useContentInsets } from '../nav/useContentInsets';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { GuideRow } from './GuideRow';
import { GuideRuler } from './GuideRuler';
import { useScrollWindow } from './useScrollWindow';

const NOW_SHARE_OF_WIDTH = 0.25;
const LOGO_SIZE = 30;

function RowHeader({ row, Logo, onPressRow }) {
  return (
    <Press
      label={`Watch ${row.name}`}
      onPress={() => onPressRow(row)}
      style={styles.header}
    >
      <View style={styles.marks}>
        <Txt variant="badge" color="textHint" compact>
          {row.number}
        </Txt>
        <Logo channel={row} size={LOGO_SIZE} />
      </View>
      <Txt variant="caption" numberOfLines={1} compact>
        {row.name}
      </Txt>
    </Press>
  );
}

/** The guide as a grid; see Guide.jsx. Only what is near the viewport is drawn. */
export function GuideGrid({
  rows,
  span,
  nowMs,
  Logo,
  onPressRow,
  onPressSlot,
  onEndReached,
}) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { bottom } = useContentInsets();
  const across = useScrollWindow('x', width);
  const down = useScrollWindow('y', height);
  const timeScroller = useRef(null);
  const rowScroller = useRef(null);
  const hasOpened = useRef(false);
  useScrollToTopRequest(() => rowScroller.current.scrollTo({ y: 0 }));

  const firstRowNo = Math.floor(down.from / ROW_HEIGHT);
  const endRowNo = Math.ceil(down.to / ROW_HEIGHT);
  const nearRows = rows.slice(firstRowNo, endRowNo);
  const rowsAbove = { paddingTop: firstRowNo * ROW_HEIGHT };
  const rowsHeight = rows.length * ROW_HEIGHT;
  const nowX = xOf(nowMs, span);

  const reachEnd = useEffectEvent(onEndReached);
  useEffect(() => {
    if (endRowNo >= rows.length) {
      reachEnd();
    }
  }, [endRowNo, rows.length]);

  function showNow() {
    const x = nowX - (width - COLUMN_WIDTH) * NOW_SHARE_OF_WIDTH;
    timeScroller.current.scrollTo({ x, animated: hasOpened.current });
    hasOpened.current = true;
  }

  return (
    <>
      <GuideRuler
        span={span}
        nowMs={nowMs}
        across={across}
        onPressNow={showNow}
      />
      <Animated.ScrollView
        ref={rowScroller}
        testID="guide-rows"
        style={[styles.fill, { backgroundColor: colors.sunken }]}
        contentContainerStyle={[styles.body, { height: rowsHeight + bottom }]}
        {...down.scrollProps}
      >
        <View style={[styles.column, rowsAbove]}>
          {nearRows.map(row => (
            <RowHeader
              key={row.id}
              row={row}
              Logo={Logo}
              onPressRow={onPressRow}
            />
          ))}
        </View>
        <Animated.ScrollView
          ref={timeScroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => hasOpened.current || showNow()}
          style={styles.fill}
          {...across.scrollProps}
        >
          <View style={[rowsAbove, { width: xOf(span.toMs, span) }]}>
            {nearRows.map(row => (
              <GuideRow
                key={row.id}
                row={row}
                span={span}
                fromX={across.from}
                toX={across.to}
                nowMs={nowMs}
                scrollX={across.offset}
                onPressSlot={onPressSlot}
              />
            ))}
            <View
              style={[
                styles.nowLine,
                {
                  left: nowX,
                  height: rowsHeight,
                  backgroundColor: colors.brand,
                },
              ]}
            />
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexDirection: 'row', paddingTop: space.hair },
  column: { width: COLUMN_WIDTH },
  header: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.xs,
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  nowLine: { position: 'absolute', top: 0, width: 2, pointerEvents: 'none' },
});
