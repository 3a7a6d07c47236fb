import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { ItemRowSkeleton } from '../components/media/ItemRowSkeleton';
import { Ground } from '../components/nav/Ground';
import { PageBar } from '../components/nav/PageBar';
import { useTitleScroll } from '../components/nav/useTitleScroll';
import { PlaylistEditor } from '../components/playlists/PlaylistEditor';
import { PlaylistMenuSheet } from '../components/playlists/PlaylistMenuSheet';
import { usePlaylist } from '../components/playlists/usePlaylist';
import { IconButton } from '../components/ui/IconButton';
import { ViewStates } from '../components/ui/ViewStates';
import { openSheet } from '../stores/sheets';

export default function PlaylistScreen({ route, navigation }) {
  const view = usePlaylist(route.params.playlistId);
  const playlist = view.data;
  const { isTitleGone, noteOffset } = useTitleScroll();

  const menuButton = playlist && (
    <IconButton
      icon={Ellipsis}
      label="Playlist options"
      onPress={() =>
        openSheet(PlaylistMenuSheet, { playlist, onDeleted: navigation.goBack })
      }
    />
  );

  return (
    <Ground>
      <PageBar
        title={playlist?.name}
        showsTitle={isTitleGone}
        action={menuButton}
      />
      {playlist ? (
        <PlaylistEditor view={view} onScrollOffsetChange={noteOffset} />
      ) : (
        <ViewStates
          view={view}
          skeleton={<ItemRowSkeleton shape="square" count={8} />}
        />
      )}
    </Ground>
  );
}
