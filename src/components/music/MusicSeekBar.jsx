import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMusic, useMusicPlayhead } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { useSettled } from '../../hooks/useSettled';
import { useStore } from '../../hooks/useStore';
import { space } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { createStore } from '../../utils/createStore';
import { formatClock, formatClockLeft } from '../../utils/formatDuration';
import { SeekTrack } from '../player/SeekTrack';
import { PositionSlider } from '../ui/PositionSlider';
import { Txt } from '../ui/Txt';

const WAIT_SHOWN_AFTER_MS = 700;

/** The sound stays where it is until the finger lifts. */
function createScrubber(music) {
  const heldSec = createStore(null);
  return {
    heldSec,
    skip: music.skip,
    scrubTo: atSec =>
      heldSec.set(clamp(atSec, 0, music.playhead.get().durationSec)),
    endScrub({ isCancelled }) {
      if (!isCancelled && heldSec.get() !== null) {
        music.seek(heldSec.get());
      }
      heldSec.set(null);
    },
  };
}

const Caption = props => (
  <Txt variant="caption" color="textMuted" compact {...props} />
);

/** The bar over its two clocks. Nothing else redraws as the playhead ticks. */
export function MusicSeekBar() {
  const { music } = useServices();
  const { positionSec, durationSec } = useMusicPlayhead();
  const scrubber = useMemo(() => createScrubber(music), [music]);
  const heldSec = useStore(scrubber.heldSec);
  const isWaiting = useMusic(now => now.isPlaying && now.isWaiting);
  const isSlow = useSettled(isWaiting, WAIT_SHOWN_AFTER_MS) && isWaiting;
  const shownSec = heldSec ?? positionSec;

  return (
    <View>
      <PositionSlider
        scrubber={scrubber}
        positionSec={shownSec}
        durationSec={durationSec}
      >
        {() => (
          <SeekTrack
            positionSec={shownSec}
            bufferedSec={0}
            durationSec={durationSec}
            isHeld={heldSec !== null}
          />
        )}
      </PositionSlider>
      <View aria-hidden style={styles.clocks}>
        <Caption>{formatClock(shownSec)}</Caption>
        {isSlow && <Caption>Loading…</Caption>}
        <Caption>{formatClockLeft(shownSec, durationSec)}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clocks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.sm,
    pointerEvents: 'none',
  },
});
