import { useRef } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { springs } from '../../theme/motion';
import { layout, space } from '../../theme/tokens';

// A drag starts only on the handles. Anywhere else, a finger scrolls the list
// or swipes a row.
const HANDLES = { right: 0, width: layout.minTarget + space.sm };

/** A DraggableFlatList whose rows have their handle at the right edge. */
export function DraggableList({ onScrollOffsetChange, ...listProps }) {
  const { haptics } = useServices().platform;
  const scrollOffset = useRef(0);
  // For a drag's first frame, the library counts all scrolling since the last
  // drag as part of this one, and jumps. An opposite outer offset cancels that.
  const counterOffset = useSharedValue(0);

  function noteScroll(offset) {
    scrollOffset.current = offset;
    onScrollOffsetChange?.(offset);
  }

  function beginDrag() {
    counterOffset.value = -scrollOffset.current;
    haptics.impact();
  }

  return (
    <DraggableFlatList
      testID="draggable-list"
      windowSize={5}
      dragHitSlop={HANDLES}
      animationConfig={springs.drop}
      outerScrollOffset={counterOffset}
      onScrollOffsetChange={noteScroll}
      onDragBegin={beginDrag}
      onPlaceholderIndexChange={haptics.select}
      {...listProps}
    />
  );
}
