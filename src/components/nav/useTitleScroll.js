import { useState } from 'react';

const TITLE_GONE_AT_OFFSET = 56;

/** Tells, through a page's `scrollProps` or `noteOffset`, when its large title has scrolled away. */
export function useTitleScroll() {
  const [isTitleGone, setIsTitleGone] = useState(false);
  const noteOffset = offset => setIsTitleGone(offset > TITLE_GONE_AT_OFFSET);
  const onScroll = event => noteOffset(event.nativeEvent.contentOffset.y);
  return {
    isTitleGone,
    noteOffset,
    scrollProps: { onScroll, scrollEventThrottle: 16 },
  };
}
