import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isLive } from '../../playback/audio/musicState';
import { layout, space } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { ModeButtons } from './ModeButtons';
import { MusicSeekBar } from './MusicSeekBar';
import { MusicTransport } from './MusicTransport';
import { NowPlayingTitle } from './NowPlayingTitle';

const SHORT_BELOW_HEIGHT = 700;

/** All that stands under the cover, followed by any children. */
export function NowPlayingControls({
  item,
  showsLyrics,
  onToggleLyrics,
  children,
}) {
  const isShort = useWindowDimensions().height < SHORT_BELOW_HEIGHT;
  return (
    <View style={[styles.controls, isShort && styles.tight]}>
      <NowPlayingTitle item={item} isCramped={isShort} />
      {isLive(item) ? (
        <Badge label="Live" tone="brand" style={styles.live} />
      ) : (
        <MusicSeekBar />
      )}
      <MusicTransport item={item} />
      <ModeButtons
        item={item}
        showsLyrics={showsLyrics}
        onToggleLyrics={onToggleLyrics}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.sheetMaxWidth,
    gap: space.md,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.lg,
  },
  tight: { gap: space.xxs },
  live: { alignSelf: 'center', marginVertical: space.lg },
});
