import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { fetchPlaylists } from '../api/playlists';
import { ItemRowSkeleton } from '../components/media/ItemRowSkeleton';
import { ListPage } from '../components/nav/ListPage';
import { sizeOf } from '../components/playlistPicker/describePlaylist';
import { MosaicRow } from '../components/playlistPicker/MosaicRow';
import { NewPlaylistSheet } from '../components/playlistPicker/NameSheet';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Icon } from '../components/ui/Icon';
import { ViewStates } from '../components/ui/ViewStates';
import { usePagedView } from '../hooks/usePagedView';
import { useRefreshOnReturn } from '../hooks/useRefreshOnReturn';
import { useSession } from '../hooks/useSession';
import { playlistViewKey } from '../playlists/createPlaylists';
import { openSheet } from '../stores/sheets';
import { layout, space } from '../theme/tokens';

const VIEW_KEY = playlistViewKey('all');

const idOf = playlist => playlist.id;

export default function PlaylistsScreen({ navigation }) {
  const { profile } = useSession();
  const view = usePagedView(VIEW_KEY, fetchPlaylists);
  useRefreshOnReturn(VIEW_KEY);
  const open = ({ id }) => navigation.navigate('Playlist', { playlistId: id });

  const renderPlaylist = ({ item: playlist }) => (
    <MosaicRow
      covers={playlist.covers}
      name={playlist.name}
      caption={sizeOf(playlist.itemCount, playlist.durationSec)}
      onPress={() => open(playlist)}
    >
      <Icon icon={ChevronRight} color="textHint" />
    </MosaicRow>
  );

  const header = (
    <>
      <View style={styles.buttons}>
        <Button
          icon={Plus}
          label="New playlist"
          onPress={() => openSheet(NewPlaylistSheet, { onCreated: open })}
        />
        <Button
          variant="outlined"
          label="Import"
          onPress={() => navigation.navigate('ImportPlaylist')}
        />
      </View>
      <ViewStates
        view={view}
        skeleton={<ItemRowSkeleton shape="square" count={4} />}
      >
        {({ total }) =>
          total === 0 && (
            <EmptyState
              icon={ListMusic}
              title="No playlists yet"
              hint="Line up songs and videos in your own order."
            />
          )
        }
      </ViewStates>
    </>
  );

  return (
    <ListPage
      overline={profile?.name}
      title="Playlists"
      onRefresh={view.refresh}
      header={header}
      data={view.items}
      keyExtractor={idOf}
      renderItem={renderPlaylist}
      onEndReached={view.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.lg,
  },
});
