import { useEffect, useState } from 'react';

/**
 * A `usePageWindow` as the viewer's `photos`, loaded round `index`. The open photo
 * shows before its page has loaded, and stays when a reload shifts the list.
 */
export function usePagedPhotos(pages, opened, index) {
  const { total, itemAt, lookAt, pageInView } = pages;
  const [held, hold] = useState({ index: opened.index, item: opened.item });
  const listed = itemAt(index);
  if (listed && (held.index !== index || !held.item)) {
    hold({ index, item: listed });
  }
  useEffect(() => lookAt(index), [index, lookAt]);

  return {
    total: Math.max(total, index + 1),
    itemAt: position =>
      position === held.index ? held.item : itemAt(position),
    error: pageInView.error,
    refresh: pageInView.refresh,
  };
}
