import Pause from 'lucide-react-native/icons/pause';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { timings } from '../../theme/motion';
import { OverMedia } from '../../theme/ThemeProvider';
import { MEDIA_SCRIM } from '../../theme/themes';
import { iconSize, layout } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { Disc } from '../ui/Disc';
import { Frosted } from '../ui/Frosted';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { ProgressRing } from '../ui/ProgressRing';

const SIZE = layout.barHeight;
const COVER_SIZE = SIZE - 10;

function Ring({ playhead, durationSec, children }) {
  const fraction = useStore(playhead, ({ positionSec }) =>
    durationSec > 0 ? positionSec / durationSec : 0,
  );
  return (
    <ProgressRing size={SIZE} fraction={fraction}>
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

/**
 * A playing `item` in the dock, ringed by its progress and marked with any
 * `icon`. A tap opens its controls, and a long press pauses or resumes.
 */
export function DockDisc({
  label,
  icon,
  item,
  playhead,
  durationSec,
  isPlaying,
  onOpen,
  onToggle,
}) {
  const { platform } = useServices();
  const mark = isPlaying ? icon : Pause;

  function toggle() {
    platform.haptics.impact();
    onToggle();
  }

  return (
    <Animated.View style={[styles.slot, useGrowing()]}>
      <Press
        label={joinSpoken(label, item.title, !isPlaying && 'paused')}
        onPress={onOpen}
        onLongPress={toggle}
        accessibilityActions={[
          { name: 'longpress', label: isPlaying ? 'Pause' : 'Play' },
        ]}
        onAccessibilityAction={toggle}
      >
        <Frosted style={StyleSheet.absoluteFill} />
        <Ring playhead={playhead} durationSec={durationSec}>
          <Artwork item={item} shape="circle" width={COVER_SIZE}>
            {mark && (
              <Disc size={COVER_SIZE} fill={MEDIA_SCRIM} style={styles.over}>
                <OverMedia>
                  <Icon icon={mark} size={iconSize.small} filled={!isPlaying} />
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
