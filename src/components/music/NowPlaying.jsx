import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fetchItem } from '../../api/items';
import { useBackButton } from '../../hooks/useBackButton';
import { useServerView } from '../../hooks/useServerView';
import { isLive } from '../../playback/audio/musicState';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Cover } from './Cover';
import { CoverGlow } from './CoverGlow';
import { Lyrics } from './Lyrics';
import { ModeButtons } from './ModeButtons';
import { MusicSeekBar } from './MusicSeekBar';
import { MusicTransport } from './MusicTransport';
import { NowPlayingBar } from './NowPlayingBar';
import { closeNowPlaying } from './nowPlayingStore';
import { NowPlayingTitle } from './NowPlayingTitle';
import { UpNextPill } from './UpNextPill';
import { useLayerMotion } from './useLayerMotion';

const BAR_HEIGHT = 64;
const STAGE_MIN_HEIGHT = 112;
const SHORT_BELOW_HEIGHT = 700;

/** A queued item may be days old, so its marks are asked for again. */
function useFresh(item) {
  const { data } = useServerView(
    `playing:${item.id}`,
    (client, signal) => fetchItem(client, item.id, { signal }),
    { keep: false },
  );
  return data ?? item;
}

/** The full-height player. The artwork shrinks to fit, and with large text it scrolls. */
export function NowPlaying({ item, isOpen }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_BELOW_HEIGHT;
  const freshItem = useFresh(item);
  const [wantsLyrics, setWantsLyrics] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const showsLyrics = wantsLyrics && item.kind === 'track';
  const { drag, slideStyle } = useLayerMotion(isOpen, closeNowPlaying);
  useBackButton(isOpen, closeNowPlaying);

  // Where something scrolls the same way, only the bar drags.
  const barArea = { top: 0, height: insets.top + BAR_HEIGHT };
  drag.hitSlop(showsLyrics || isScrolled ? barArea : 0);
  const spacing = {
    gap: isShort ? space.xxs : space.md,
    paddingBottom: insets.bottom + space.lg,
  };

  return (
    <Animated.View
      role="dialog"
      aria-label="Now playing"
      onAccessibilityEscape={closeNowPlaying}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.ground },
        slideStyle,
      ]}
    >
      <ScrollView
        bounces={false}
        scrollEventThrottle={100}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.growing}
      >
        <GestureDetector gesture={drag} touchAction="pan-y">
          <View collapsable={false} style={styles.growing}>
            <View style={[styles.growing, { paddingTop: insets.top }]}>
              <CoverGlow item={item} isFaint={showsLyrics} />
              <NowPlayingBar item={freshItem} />
              <View style={styles.stage}>
                {showsLyrics ? (
                  <Lyrics key={item.id} item={item} />
                ) : (
                  <Cover item={item} />
                )}
              </View>
            </View>
            <View style={[styles.controls, spacing]}>
              <NowPlayingTitle item={freshItem} />
              {isLive(item) ? (
                <Badge label="Live" tone="negative" style={styles.live} />
              ) : (
                <MusicSeekBar />
              )}
              <MusicTransport item={item} />
              <ModeButtons
                item={item}
                showsLyrics={showsLyrics}
                onToggleLyrics={() => setWantsLyrics(!showsLyrics)}
              />
              <UpNextPill item={item} />
            </View>
          </View>
        </GestureDetector>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  stage: { flexGrow: 1, minHeight: STAGE_MIN_HEIGHT },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: layout.pageEdge,
  },
  live: { alignSelf: 'center', marginVertical: space.lg },
});
