import { useMemo, useState } from 'react';
import { entryKeysOf } from '../../playlists/playlistEdits';

const isInOrder = (entries, itemIds) =>
  entries.length === itemIds.length &&
  entries.every((entry, index) => entry.itemId === itemIds[index]);

/** The `{ key, itemId }` entries of a draggable list, and its `onDragEnd`. */
export function useDraggedEntries(itemIds, onMove) {
  // The list follows a dragged row by its key. Two entries of one item would
  // swap keys when one is dragged past the other, so after a drag the old keys
  // are kept.
  const [dragged, setDragged] = useState([]);
  const entries = useMemo(
    () =>
      isInOrder(dragged, itemIds)
        ? dragged
        : entryKeysOf(itemIds).map((key, index) => ({
            key,
            itemId: itemIds[index],
          })),
    [dragged, itemIds],
  );

  function onDragEnd({ from, to, data }) {
    if (from !== to) {
      setDragged(data);
      onMove(from, to);
    }
  }

  return { entries, onDragEnd };
}
