import Pause from 'lucide-react-native/icons/pause';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useMusic, useMusicPlayhead } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { timings } from '../../theme/motion';
import { OverMedia } from '../../theme/ThemeProvider';
import { MEDIA_SCRIM } from '../../theme/themes';
import { iconSize, layout } from '../../theme/tokens';
import { joinSpoken } from '../../utils/formatText';
import { Artwork } from '../media/Artwork';
import { Disc } from '../ui/Disc';
import { Frosted } from '../ui/Frosted';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { ProgressRing } from '../ui/ProgressRing';
import { openNowPlaying } from './nowPlayingStore';

const SIZE = layout.barHeight;
const COVER_SIZE = SIZE - 10;

const fractionOf = ({ positionSec, durationSec }) =>
  durationSec > 0 ? positionSec / durationSec : 0;

function Ring({ children }) {
  return (
    <ProgressRing size={SIZE} fraction={useMusicPlayhead(fractionOf)}>
      {children}
    </ProgressRing>
  );
}

function useGrowing() {
  const grown = useSharedValue(0);
  useEffect(() => {
    grown.value = withTiming(1, timings.miniPlayer);
  }, [grown]);
  return useAnimatedStyle(
    () => ({ width: SIZE * grown.value, transform: [{ scale: grown.value }] }),
    [grown],
  );
}

/** The disc in the dock. A tap opens now playing, and a long press pauses or resumes. */
export function MiniPlayer({ item }) {
  const { music, platform } = useServices();
  const isPlaying = useMusic(now => now.isPlaying);

  function toggle() {
    platform.haptics.impact();
    music.toggle();
  }

  return (
    <Animated.View style={[styles.slot, useGrowing()]}>
      <Press
        label={joinSpoken('Now playing', item.title, !isPlaying && 'paused')}
        onPress={openNowPlaying}
        onLongPress={toggle}
        accessibilityActions={[
          { name: 'longpress', label: isPlaying ? 'Pause' : 'Play' },
        ]}
        onAccessibilityAction={toggle}
      >
        <Frosted style={StyleSheet.absoluteFill} />
        <Ring>
          <Artwork item={item} shape="circle" width={COVER_SIZE}>
            {!isPlaying && (
              <Disc size={COVER_SIZE} fill={MEDIA_SCRIM} style={styles.over}>
                <OverMedia>
                  <Icon icon={Pause} size={iconSize.small} filled />
                </OverMedia>
              </Disc>
            )}
          </Artwork>
        </Ring>
      </Press>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center' },
  over: { position: 'absolute' },
});
