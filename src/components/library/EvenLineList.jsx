import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { TabListPage } from '../nav/TabListPage';
import { useContentInsets } from '../nav/useContentInsets';

const LINES_UNTIL_MEASURED = 20;
const AS_SOON_AS_SEEN = { minimumViewTime: 0 };
const OFF = { disabled: true };

/**
 * A `Page` of `lineCount` lines, drawn by `renderLine(number)`. All must be one
 * height, or one height for each `getItemType(number)`. Its ref has
 * `jumpTo(number)`, which leaves `clearance` above the line, a tab's by default.
 */
export function EvenLineList({
  ref,
  lineCount,
  renderLine,
  onLineInView,
  Page = TabListPage,
  clearance,
  ...pageProps
}) {
  const { top } = useContentInsets();
  const list = useRef(null);

  // FlashList places unseen lines by the ones it has measured. Given them all
  // before that, it guesses, and a far jump then draws thousands at once.
  const [isMeasured, setIsMeasured] = useState(false);
  const length = isMeasured
    ? lineCount
    : Math.min(lineCount, LINES_UNTIL_MEASURED);
  const lines = useMemo(() => [...Array(length).keys()], [length]);

  useImperativeHandle(ref, () => ({
    jumpTo(line) {
      const { y } = list.current.getLayout(Math.min(line, length - 1));
      const offset = list.current.getFirstItemOffset() + y - (clearance ?? top);
      list.current.scrollToOffset({ offset, animated: false });
    },
  }));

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
      maintainVisibleContentPosition={OFF}
      viewabilityConfig={AS_SOON_AS_SEEN}
      onViewableItemsChanged={followScroll}
      {...pageProps}
    />
  );
}
