import { inPlayingOrder, parentIdOf } from '../lib/downloadGroups';

/** Answers from one profile's finished downloads, in the shapes that the server gives. */
export function offlineLibrary({ files, store }) {
  const finished = itemId =>
    store.get(itemId)?.state === 'done' ? store.get(itemId) : null;

  /** The list items of those that are here, in the order of `itemIds`. */
  const itemsOf = itemIds =>
    itemIds.map(itemId => finished(itemId)?.item).filter(Boolean);

  function withChildren(parent) {
    const siblings = store
      .all()
      .filter(({ item }) => parentIdOf(item) === parent.id);
    const children = itemsOf(
      inPlayingOrder(siblings).map(({ itemId }) => itemId),
    );
    const next = children.find(child => !child.isWatched) ?? children[0];
    return {
      ...parent,
      children,
      next: parent.kind === 'series' ? next : null,
    };
  }

  /** An item in full, or null. A series or an album lists only what is here. */
  function itemOf(itemId) {
    const details = store.canPlay(itemId) && store.details.read(itemId);
    if (!details) {
      return null;
    }
    if (!finished(itemId)) {
      return withChildren(details.item);
    }
    const { isFavorite, isWatched, progress } = finished(itemId).item;
    const [next = null] = itemsOf([details.item.next?.id]);
    return { ...details.item, isFavorite, isWatched, progress, next };
  }

  const mediaUrlOf = itemId =>
    finished(itemId) ? files.urlOf(finished(itemId).localPath) : null;

  return {
    itemOf,
    itemsOf,
    mediaUrlOf,

    /** What `POST /playback` would give, for the file on the phone. */
    streamOf: itemId =>
      finished(itemId) && {
        ...store.details.read(itemId).stream,
        url: mediaUrlOf(itemId),
        method: 'download',
      },

    /** The phone's copy of one of the server's pictures, or null. */
    pictureUrlOf(url) {
      const path = store.picturePathOf(url);
      return path ? files.urlOf(path) : null;
    },

    /** A playlist as it was when last downloaded, or null. */
    playlistOf: playlistId => store.details.read(playlistId)?.item ?? null,
  };
}
