import FileMusic from 'lucide-react-native/icons/file-music';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../api/ApiError';
import { fetchPlaylistFiles, importPlaylistFile } from '../api/playlists';
import { ItemRowSkeleton } from '../components/media/ItemRowSkeleton';
import { ListPage } from '../components/nav/ListPage';
import { MosaicRow } from '../components/playlistPicker/MosaicRow';
import { LeftOutSheet } from '../components/playlists/LeftOutSheet';
import { Dots } from '../components/ui/Dots';
import { EmptyState } from '../components/ui/EmptyState';
import { RetryRow } from '../components/ui/RetryRow';
import { ViewStates } from '../components/ui/ViewStates';
import { usePagedView } from '../hooks/usePagedView';
import { useServices } from '../hooks/useServices';
import { openSheet } from '../stores/sheets';
import { layout, space } from '../theme/tokens';

const idOf = file => file.id;

/** The .m3u files in the music folders. A tap copies one into a playlist. */
export default function ImportPlaylistScreen({ navigation }) {
  const { client } = useServices();
  const view = usePagedView('importableFiles', fetchPlaylistFiles);
  const [attempt, setAttempt] = useState(null);
  const isImporting = attempt !== null && !attempt.error;

  async function importFile(fileId) {
    setAttempt({ fileId });
    try {
      const outcome = await importPlaylistFile(client, fileId);
      if (navigation.isFocused()) {
        navigation.replace('Playlist', { playlistId: outcome.playlist.id });
      }
      if (outcome.leftOutCount > 0) {
        openSheet(LeftOutSheet, outcome);
      }
    } catch (error) {
      setAttempt({ fileId, error });
    }
  }

  function renderFile({ item: { id, name, path } }) {
    const isTried = attempt?.fileId === id;
    const start = () => importFile(id);
    return (
      <>
        <MosaicRow
          icon={FileMusic}
          name={name}
          caption={path}
          disabled={isImporting}
          onPress={start}
        >
          {isTried && isImporting && <Dots />}
        </MosaicRow>
        {isTried && attempt.error && (
          <RetryRow
            message={describeError(attempt.error)}
            onRetry={start}
            style={styles.failure}
          />
        )}
      </>
    );
  }

  return (
    <ListPage
      overline="From your music folders"
      title="Import a playlist"
      onRefresh={view.refresh}
      header={
        <ViewStates
          view={view}
          skeleton={<ItemRowSkeleton shape="square" count={3} />}
        >
          {({ total }) =>
            total === 0 && (
              <EmptyState
                icon={FileMusic}
                title="No playlist files"
                hint="Put an .m3u or .m3u8 file in a music folder on your server, then pull down to refresh."
              />
            )
          }
        </ViewStates>
      }
      data={view.items}
      extraData={attempt}
      keyExtractor={idOf}
      renderItem={renderFile}
      onEndReached={view.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: layout.pageEdge, marginVertical: space.sm },
});
