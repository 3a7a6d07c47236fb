import { useMemo, useState } from 'react';
import { entryKeysOf } from '../../playlists/playlistEdits';

const isInOrder = (entries, itemIds) =>
  entries.length === itemIds.length &&
  entries.every((entry, index) => entry.itemId === itemIds[index]);

/** The `{ key, itemId }` entries of a draggable list, and its `onDragEnd`. */
export function useDraggedEntries(itemIds, onMove) {
  // The list settles a drag by its rows' keys. A repeat dragged past its twin
  // would trade keys with it, so the dragged order keeps the keys that it had.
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
