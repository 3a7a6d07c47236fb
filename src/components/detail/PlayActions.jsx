import { StyleSheet, View } from 'react-native';
import { useCurrentItem } from '../../hooks/useCurrentItem';
import { useIsOutOfReach } from '../../hooks/useDownloads';
import { useOpenItem } from '../../hooks/useOpenItem';
import { usePreparePlayback } from '../../hooks/usePreparePlayback';
import { resumeSecOf } from '../../lib/resume';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';
import { playLabelOf } from './detailFacts';

/** Play, or Resume beside Start over. `playable` is the item, or a series' next episode. */
export function PlayActions({ item, playable }) {
  const { playItem } = useOpenItem();
  const resumeSec = resumeSecOf(useCurrentItem(playable));
  const isOutOfReach = useIsOutOfReach(playable);
  usePreparePlayback(playable);

  if (isOutOfReach) {
    return <PlayButton label="Not downloaded" disabled />;
  }
  return (
    <View style={styles.row}>
      <PlayButton
        label={playLabelOf(item, playable, resumeSec)}
        onPress={() => playItem(playable)}
        style={styles.main}
      />
      {resumeSec > 0 && (
        <Button
          variant="outlined"
          label="Start over"
          onPress={() => playItem(playable, { startSec: 0 })}
          style={styles.other}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 4 },
  other: { flexGrow: 1 },
});
