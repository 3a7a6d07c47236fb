import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { space } from '../../theme/tokens';
import { formatClock, formatClockLeft } from '../../utils/formatDuration';
import { PositionSlider } from '../ui/PositionSlider';
import { Txt } from '../ui/Txt';
import { ScrubBubble } from './ScrubBubble';
import { SeekTrack } from './SeekTrack';

const DIGIT_WIDTH = 7;

/** The clocks and the bar between them. Nothing else redraws as the playhead ticks. */
export function SeekBar({ player }) {
  const { positionSec, bufferedSec, scrubSec } = useStore(player.playhead);
  const source = useStore(player.state, now => now.source);
  const stream = useStore(player.state, now => now.stream);
  const durationSec = stream?.durationSec ?? 0;
  const shownSec = stream ? scrubSec ?? positionSec : 0;

  // Clocks of a fixed width keep the bar from shifting under the finger.
  const clock = {
    'aria-hidden': true,
    variant: 'caption',
    compact: true,
    style: { minWidth: (formatClock(durationSec).length + 0.5) * DIGIT_WIDTH },
  };

  return (
    <View style={styles.row}>
      <Txt {...clock}>{stream && formatClock(shownSec)}</Txt>
      <PositionSlider
        scrubber={player}
        positionSec={shownSec}
        durationSec={durationSec}
        style={styles.bar}
      >
        {barWidth => (
          <>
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
          </>
        )}
      </PositionSlider>
      <Txt {...clock} align="right">
        {stream && formatClockLeft(shownSec, durationSec)}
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
  bar: { flex: 1 },
});
