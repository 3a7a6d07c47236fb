import { kindsWhere } from '../../../contract/kinds';
import { PLAYLIST_KINDS } from '../../../contract/playlists';
import { fetchItem } from '../../api/items';
import { openSheet } from '../../stores/sheets';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';

const ADDED_AS_CHILDREN = kindsWhere(kind => kind.holds && !kind.subscription);

const idsOf = items => items.map(item => item.id);

export const fitsPlaylist = ({ kind }) =>
  PLAYLIST_KINDS.includes(kind) || ADDED_AS_CHILDREN.includes(kind);

/** Asks which playlist should get these items, which `title` names together. */
export function addAllToPlaylist(title, items) {
  openSheet(AddToPlaylistSheet, {
    title,
    itemId: items.length === 1 ? items[0].id : undefined,
    findItemIds: () => idsOf(items),
  });
}

/** Asks which playlist should get an item, an album's tracks or a series' episodes. */
export function addToPlaylist(item) {
  if (ADDED_AS_CHILDREN.includes(item.kind)) {
    openSheet(AddToPlaylistSheet, {
      title: item.title,
      findItemIds: async client =>
        idsOf((await fetchItem(client, item.id)).children),
    });
  } else {
    addAllToPlaylist(item.title, [item]);
  }
}
