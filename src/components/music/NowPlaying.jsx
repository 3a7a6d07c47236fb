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
import { useIsTablet } from '../../hooks/useIsTablet';
import { useMusic } from '../../hooks/useMusic';
import { useServerView } from '../../hooks/useServerView';
import { useTextScale } from '../../hooks/useTextScale';
import { useTheme } from '../../theme/ThemeProvider';
import { Cover } from './Cover';
import { CoverGlow } from './CoverGlow';
import { Lyrics } from './Lyrics';
import { NowPlayingBar } from './NowPlayingBar';
import { NowPlayingControls } from './NowPlayingControls';
import { NowPlayingPane } from './NowPlayingPane';
import { closeNowPlaying } from './nowPlayingStore';
import { UpNextPill } from './UpNextPill';
import { useLayerMotion } from './useLayerMotion';

const BAR_AREA = { top: 0, height: 64 };
const COVER_MIN_HEIGHT = 112;
const LYRICS_MIN_HEIGHT = 120;

/** A queued item may be days old, so whether it is a favorite is loaded again. */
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
  const { width, height } = useWindowDimensions();
  const hasQueue = useMusic(now => now.entries.length > 1);
  const hasPane = useIsTablet() && (hasQueue || item.kind === 'track');
  const isPaneBeside = hasPane && width > height;
  const freshItem = useFresh(item);
  const [wantsLyrics, setWantsLyrics] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const [stageHeight, setStageHeight] = useState(0);
  const showsLyrics = wantsLyrics && item.kind === 'track';
  const hidesCover = showsLyrics && !hasPane;
  const lyricsMinHeight = LYRICS_MIN_HEIGHT * useTextScale('title');
  const { drag, slideStyle } = useLayerMotion(isOpen, closeNowPlaying);
  useBackButton(isOpen, closeNowPlaying);

  // While the lyrics show or the page has scrolled, only a drag on the top bar
  // closes it.
  drag.hitSlop(hidesCover || isScrolled ? BAR_AREA : 0);
  return (
    <Animated.View
      role="dialog"
      aria-label="Now playing"
      onAccessibilityEscape={closeNowPlaying}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.ground },
        isPaneBeside && styles.sideBySide,
        slideStyle,
      ]}
    >
      <View style={[styles.glow, { height: insets.top + stageHeight }]}>
        <CoverGlow item={item} isFaint={hidesCover || isScrolled} />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={100}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[
          styles.growing,
          { paddingBottom: insets.bottom },
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.growing}>
            <View
              onLayout={event =>
                setStageHeight(event.nativeEvent.layout.height)
              }
              style={styles.growing}
            >
              <NowPlayingBar item={freshItem} />
              <View
                style={[
                  styles.growing,
                  {
                    minHeight: hidesCover ? lyricsMinHeight : COVER_MIN_HEIGHT,
                  },
                ]}
              >
                {hidesCover ? (
                  <Lyrics key={item.id} item={item} />
                ) : (
                  <Cover item={item} />
                )}
              </View>
            </View>
            <NowPlayingControls
              item={freshItem}
              showsLyrics={showsLyrics}
              onToggleLyrics={() => setWantsLyrics(!showsLyrics)}
            >
              {!hasPane && !showsLyrics && <UpNextPill item={item} />}
            </NowPlayingControls>
          </View>
        </GestureDetector>
      </ScrollView>
      {hasPane && (
        <NowPlayingPane
          item={item}
          showsLyrics={showsLyrics}
          isBeside={isPaneBeside}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  glow: { position: 'absolute', top: 0, left: 0, right: 0 },
  growing: { flexGrow: 1 },
});
