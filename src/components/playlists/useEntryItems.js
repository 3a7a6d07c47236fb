import { useCallback, useMemo, useRef, useState } from 'react';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';

const STRETCH_LENGTH = 50;

const toUnavailable = ({ id, title }) => ({
  id,
  title: title ?? 'Unavailable item',
  whyUnavailable: title ? 'The file is missing' : 'No longer in your library',
});

/**
 * The items of a playlist's entries, as a Map by id. The first ones come with
 * the playlist, and the others are looked up as `onViewableItemsChanged` nears them.
 */
export function useEntryItems({
  id,
  itemIds,
  updatedAt,
  firstItems,
  unavailable,
}) {
  const { downloads } = useServices();
  const [stretch, setStretch] = useState(0);
  const nearbyIds = itemIds.slice(
    Math.max(0, stretch - 1) * STRETCH_LENGTH,
    (stretch + 2) * STRETCH_LENGTH,
  );
  const { data: nearby } = useServerView(
    `entries:${id}:${updatedAt}:${stretch}`,
    (_, signal) => downloads.lookUpItems(nearbyIds, { signal }),
    { enabled: stretch > 0, keep: false },
  );

  const known = useRef(new Map());
  const itemsById = useMemo(() => {
    [
      ...(nearby ?? []),
      ...firstItems,
      ...unavailable.map(toUnavailable),
    ].forEach(item => known.current.set(item.id, item));
    return new Map(known.current);
  }, [nearby, firstItems, unavailable]);

  const onViewableItemsChanged = useCallback(({ viewableItems: [first] }) => {
    if (first) {
      setStretch(Math.floor(first.index / STRETCH_LENGTH));
    }
  }, []);

  return { itemsById, onViewableItemsChanged };
}
