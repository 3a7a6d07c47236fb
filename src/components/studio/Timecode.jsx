import { StyleSheet } from 'react-native';
import { timecodeAt } from '../../../contract/timecode';
import { useStore } from '../../hooks/useStore';
import { space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';

/** The camera's timecode at the playhead, for a clip that has one. */
export function Timecode({ player, cameraMeta }) {
  const { positionSec, scrubSec } = useStore(player.playhead);
  const timecode = timecodeAt(cameraMeta, scrubSec ?? positionSec);

  return (
    timecode && (
      <Txt
        variant="headingSmall"
        compact
        aria-label={`Timecode ${timecode}`}
        style={styles.digits}
      >
        {timecode}
      </Txt>
    )
  );
}

const styles = StyleSheet.create({
  digits: { paddingHorizontal: space.md, fontVariant: ['tabular-nums'] },
});
