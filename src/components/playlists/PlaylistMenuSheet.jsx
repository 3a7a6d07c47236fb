import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { deletePlaylist } from '../../api/playlists';
import { useServices } from '../../hooks/useServices';
import { confirm } from '../../overlays/confirm';
import { isSaved } from '../../overlays/isSaved';
import { MenuRow } from '../../overlays/MenuRow';
import { openSheet } from '../../overlays/sheets';
import { PLAYLIST_VIEWS } from '../../playlists/createPlaylists';
import { Sheet } from '../ui/Sheet';
import { sizeOf } from './describePlaylist';
import { Mosaic } from './Mosaic';
import { RenamePlaylistSheet } from './NameSheet';

export function PlaylistMenuSheet({ playlist, onDeleted }) {
  const { client, views } = useServices();

  async function askToDelete() {
    const isAgreed = await confirm({
      title: `Delete ${playlist.name}?`,
      message: 'Its songs and videos stay in the library.',
      confirmLabel: 'Delete playlist',
      destructive: true,
    });
    if (isAgreed && (await isSaved(deletePlaylist(client, playlist.id)))) {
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
