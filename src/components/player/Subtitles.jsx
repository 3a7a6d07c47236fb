import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '../../hooks/useStore';
import { isOnTelevision } from '../../playback/video/playerState';
import { space } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { cueRunsAt, lastChangeSec } from './cues';
import { CueText } from './CueText';

const SIDEWAYS_PHONE_WIDTH = 844;
// The playhead moves every 250 ms, so on average it is half of that behind.
const LEAD_SEC = 0.125;

function Cue({ player, cues, delaySec, isTop, scale }) {
  const changedSec = useStore(player.playhead, ({ positionSec }) =>
    lastChangeSec(cues, positionSec + LEAD_SEC - delaySec),
  );
  const runs = cueRunsAt(cues, changedSec, { isTop });
  return (
    <View>{runs.length > 0 && <CueText scale={scale} runs={runs} />}</View>
  );
}

/** The height of the black band over and under a picture that is fitted. */
function bandHeightOf({ stream, fit }, screen) {
  const pictureHeight = (screen.width * stream.height) / stream.width;
  return fit === 'contain' && pictureHeight < screen.height
    ? (screen.height - pictureHeight) / 2
    : 0;
}

/** The chosen subtitles, kept `clearance.top` and `clearance.bottom` from the edges. */
export function Subtitles({ player, clearance }) {
  const now = useStore(player.state);
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!now.cues || isOnTelevision(now) || now.isPictureInPicture) {
    return null;
  }
  const marginAt = side =>
    Math.max(bandHeightOf(now, screen), insets[side], clearance[side]) +
    space.sm;
  const margins = {
    paddingTop: marginAt('top'),
    paddingBottom: marginAt('bottom'),
    paddingHorizontal: Math.max(insets.left, insets.right) + space.lg,
  };
  const cue = {
    player,
    cues: now.cues,
    delaySec: now.subtitleDelaySec,
    scale: clamp(screen.width / SIDEWAYS_PHONE_WIDTH, 0.75, 1.6),
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, margins]}>
      <Cue {...cue} isTop />
      <Cue {...cue} isTop={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'space-between', pointerEvents: 'none' },
});
