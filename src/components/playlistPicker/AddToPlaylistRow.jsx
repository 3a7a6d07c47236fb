import ListPlus from 'lucide-react-native/icons/list-plus';
import { MenuRow } from '../ui/MenuRow';
import { addToPlaylist, fitsPlaylist } from './addToPlaylist';

/** A row for an item's sheet, or nothing for a kind that no playlist takes. */
export function AddToPlaylistRow({ item }) {
  return (
    fitsPlaylist(item) && (
      <MenuRow
        icon={ListPlus}
        label="Add to playlist"
        onPress={() => addToPlaylist(item)}
      />
    )
  );
}
