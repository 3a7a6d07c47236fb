import { TIMELINE_KINDS } from '../../contract/kinds';

/** What the viewer pages through when `photo` is opened from a mixed list. */
export function viewableAmong(list, photo) {
  const items = list.filter(
    ({ kind, photoAlbum }) => TIMELINE_KINDS.includes(kind) && !photoAlbum,
  );
  return { items, index: items.findIndex(({ id }) => id === photo.id) };
}
