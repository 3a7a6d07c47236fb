import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { joinFacts } from '../../utils/formatText';
import { DownloadAllButton } from '../downloads/DownloadAllButton';
import { playlistTarget } from '../downloads/targets';
import { PageTitle } from '../nav/PageTitle';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';
import { sizeOf } from './describePlaylist';

/** A playlist's name and size, with the buttons of `usePlayPlaylist`'s `playing`. */
export function PlaylistHeading({ playlist, playing }) {
  const count = playlist.itemIds.length;
  const download = useMemo(() => playlistTarget(playlist), [playlist]);
  return (
    <>
      <PageTitle
        overline={joinFacts(
          'Playlist',
          count && sizeOf(count, playlist.durationSec),
        )}
        title={playlist.name}
      />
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
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.sm,
  },
});
