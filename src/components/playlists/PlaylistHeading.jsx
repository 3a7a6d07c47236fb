import Shuffle from 'lucide-react-native/icons/shuffle';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useServices } from '../../hooks/useServices';
import { useHasLargeText } from '../../hooks/useTextScale';
import { layout, space } from '../../theme/tokens';
import { DownloadAllButton } from '../downloadControls/DownloadAllButton';
import { playlistTarget } from '../downloadControls/targets';
import { PageTitle } from '../nav/PageTitle';
import { useContentInsets } from '../nav/useContentInsets';
import { sizeOf } from '../playlistPicker/describePlaylist';
import { Mosaic } from '../playlistPicker/Mosaic';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';

/**
 * Downloads shows a playlist's name and order offline, so each change is stored
 * there too.
 */
function useNotedForOffline({ id, name, itemIds }) {
  const { notePlaylist } = useServices().downloads;
  useEffect(() => {
    notePlaylist({ id, name, itemIds });
  }, [notePlaylist, id, name, itemIds]);
}

function CoverAndName({ playlist: { name, covers, itemIds, durationSec } }) {
  const { banner } = useContentInsets();
  const hasLargeText = useHasLargeText();
  const size = useIsTablet() ? 132 : 88;
  const hasEntries = itemIds.length > 0;
  return (
    <View style={styles.row}>
      {hasEntries && !hasLargeText && (
        <View style={[styles.cover, { marginTop: banner }]}>
          <Mosaic covers={covers} size={size} />
        </View>
      )}
      <View style={styles.name}>
        <PageTitle
          overline={
            hasEntries ? sizeOf(itemIds.length, durationSec) : 'Playlist'
          }
          title={name}
        />
      </View>
    </View>
  );
}

/** A playlist's cover, name and size, with the buttons of `usePlayPlaylist`'s `playing`. */
export function PlaylistHeading({ playlist, playing }) {
  const count = playlist.itemIds.length;
  const download = useMemo(() => playlistTarget(playlist), [playlist]);
  useNotedForOffline(playlist);
  return (
    <>
      <CoverAndName playlist={playlist} />
      {count > 0 && (
        <View style={styles.buttons}>
          <PlayButton
            disabled={playing.isStarting}
            onPress={() => playing.playFrom(0)}
          />
          {count > 1 && (
            <Button
              variant="outlined"
              icon={Shuffle}
              label="Shuffle"
              disabled={playing.isStarting}
              onPress={playing.shuffle}
            />
          )}
        </View>
      )}
      {download.itemIds.length > 0 && (
        <DownloadAllButton label="Download playlist" target={download} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  cover: {
    marginLeft: layout.pageEdge,
    marginRight: -space.xs,
    marginBottom: space.xl,
  },
  name: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.sm,
  },
});
