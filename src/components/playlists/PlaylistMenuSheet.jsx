import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { deletePlaylist } from '../../api/playlists';
import { useServices } from '../../hooks/useServices';
import { PLAYLIST_VIEWS } from '../../playlists/createPlaylists';
import { openSheet } from '../../stores/sheets';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { sizeOf } from '../playlistPicker/describePlaylist';
import { Mosaic } from '../playlistPicker/Mosaic';
import { RenamePlaylistSheet } from '../playlistPicker/NameSheet';
import { confirm } from '../ui/confirm';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

export function PlaylistMenuSheet({ playlist, onDeleted }) {
  const { client, views } = useServices();

  async function askToDelete() {
    const isAgreed = await confirm({
      title: `Delete ${playlist.name}?`,
      message: 'Its songs and videos stay in the library.',
      confirmLabel: 'Delete playlist',
      destructive: true,
    });
    if (
      isAgreed &&
      (await toastOnFailure(deletePlaylist(client, playlist.id)))
    ) {
      onDeleted();
      views.invalidate(PLAYLIST_VIEWS);
    }
  }

  return (
    <Sheet
      title={playlist.name}
      subtitle={sizeOf(playlist.itemIds.length, playlist.durationSec)}
      leading={<Mosaic covers={playlist.covers} size={52} />}
    >
      <MenuRow
        icon={Pencil}
        label="Rename"
        onPress={() => openSheet(RenamePlaylistSheet, { playlist })}
      />
      <MenuRow icon={Trash} label="Delete" destructive onPress={askToDelete} />
    </Sheet>
  );
}
