import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from '../../hooks/useStore';
import { SKIP_SEC } from '../../playback/video/createControls';
import { layout, space } from '../../theme/tokens';
import { formatClock } from '../../utils/formatDuration';
import { Txt } from '../ui/Txt';
import { ScrubBubble } from './ScrubBubble';
import { SeekTrack } from './SeekTrack';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
const DIGIT_WIDTH = 7;

function useScrubGesture({ scrubTo, endScrub }, secPerPoint) {
  return useMemo(() => {
    const follow = ({ x }) => scrubTo(x * secPerPoint);
    const finish = (_, isComplete) => endScrub({ isCancelled: !isComplete });
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('scrub')
        .runOnJS(true)
        .minDistance(2)
        .onStart(follow)
        .onUpdate(follow)
        .onEnd(finish),
      Gesture.Tap().runOnJS(true).onStart(follow).onEnd(finish),
    );
  }, [endScrub, scrubTo, secPerPoint]);
}

/** The clocks and the bar between them. Nothing else redraws as the playhead ticks. */
export function SeekBar({ player }) {
  const { positionSec, bufferedSec, scrubSec } = useStore(player.playhead);
  const source = useStore(player.state, now => now.source);
  const stream = useStore(player.state, now => now.stream);
  const [barWidth, setBarWidth] = useState(1);
  const durationSec = stream?.durationSec ?? 0;
  const shownSec = stream ? scrubSec ?? positionSec : 0;
  const gesture = useScrubGesture(player, durationSec / barWidth);

  // Clocks of a fixed width keep the bar from shifting under the finger.
  const clock = {
    'aria-hidden': true,
    variant: 'caption',
    compact: true,
    style: { minWidth: (formatClock(durationSec).length + 0.5) * DIGIT_WIDTH },
  };
  const step = ({ nativeEvent }) =>
    player.skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC);

  return (
    <View style={styles.row}>
      <Txt {...clock}>{stream && formatClock(shownSec)}</Txt>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSec)}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={`${formatClock(shownSec)} of ${formatClock(
            durationSec,
          )}`}
          accessibilityActions={STEPS}
          onAccessibilityAction={step}
          onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
          style={styles.bar}
        >
          <SeekTrack
            positionSec={shownSec}
            bufferedSec={bufferedSec}
            durationSec={durationSec}
            chapters={stream?.chapters}
            isHeld={scrubSec !== null}
          />
          {stream && scrubSec !== null && (
            <ScrubBubble
              source={source}
              stream={stream}
              positionSec={scrubSec}
              barWidth={barWidth}
            />
          )}
        </View>
      </GestureDetector>
      <Txt {...clock} align="right">
        {stream &&
          `−${formatClock(Math.floor(durationSec) - Math.floor(shownSec))}`}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  bar: { flex: 1, height: layout.minTarget },
});
