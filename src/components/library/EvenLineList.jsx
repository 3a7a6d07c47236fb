import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/ApiError';
import { layout, space } from '../../theme/tokens';
import { useContentInsets } from '../nav/useContentInsets';
import { TabListPage } from '../tabs/TabListPage';
import { RetryRow } from '../ui/RetryRow';
import { HeaderEnd } from './useScrubberRoom';

const LINES_UNTIL_MEASURED = 20;
const AS_SOON_AS_SEEN = { minimumViewTime: 0 };

/**
 * A `Page` of `lineCount` lines, drawn by `renderLine(number)`. All must be one
 * height, or one height for each `getItemType(number)`. Its ref has
 * `jumpTo(number)`, which leaves `clearance` above the line. By default that
 * clears a tab's header. It opens at `findStartLine()`, so a list laid out anew
 * can keep its place. If the view `laterPage` fails to load, a retry row floats
 * over its blank lines.
 */
export function EvenLineList({
  ref,
  lineCount,
  findStartLine,
  renderLine,
  onLineInView,
  Page = TabListPage,
  clearance,
  header,
  laterPage,
  children,
  ...pageProps
}) {
  const { top } = useContentInsets();
  const list = useRef(null);
  const [headerEnd, setHeaderEnd] = useState(0);
  const measureHeader = ({ nativeEvent }) =>
    setHeaderEnd(nativeEvent.layout.y + nativeEvent.layout.height);

  // FlashList works out where unseen lines are from those that it has measured.
  // If it gets every line before it has measured any, it guesses, and a long
  // jump then draws thousands at once.
  const [isMeasured, setIsMeasured] = useState(false);
  const length = isMeasured
    ? lineCount
    : Math.min(lineCount, LINES_UNTIL_MEASURED);
  const lines = useMemo(() => [...Array(length).keys()], [length]);

  function jumpTo(line) {
    const { y } = list.current.getLayout(Math.min(line, length - 1));
    const offset = list.current.getFirstItemOffset() + y - (clearance ?? top);
    list.current.scrollToOffset({ offset, animated: false });
  }
  useImperativeHandle(ref, () => ({ jumpTo }));

  const [startLine] = useState(findStartLine);
  const jumpToStart = useEffectEvent(() => jumpTo(startLine));
  useEffect(() => {
    if (isMeasured && startLine > 0) {
      jumpToStart();
    }
  }, [isMeasured, startLine]);

  const followScroll = useCallback(
    ({ viewableItems: [first] }) => {
      if (first) {
        setIsMeasured(true);
        onLineInView(first.index);
      }
    },
    [onLineInView],
  );

  return (
    <Page
      listRef={list}
      data={lines}
      keyExtractor={String}
      renderItem={({ item }) => renderLine(item)}
      viewabilityConfig={AS_SOON_AS_SEEN}
      onViewableItemsChanged={followScroll}
      header={<View onLayout={measureHeader}>{header}</View>}
      {...pageProps}
    >
      <HeaderEnd value={headerEnd}>{children}</HeaderEnd>
      {laterPage?.error && !laterPage.data && (
        <RetryRow
          message={describeError(laterPage.error)}
          onRetry={laterPage.refresh}
          style={[styles.floating, { top: top + space.sm }]}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: layout.pageEdge,
    right: layout.pageEdge,
  },
});
