import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Txt } from '../ui/Txt';

const STEP_SEC = 0.25;

function describeDelay(delaySec) {
  if (delaySec === 0) {
    return 'As in the file';
  }
  return `${Math.abs(delaySec)} s ${delaySec > 0 ? 'later' : 'earlier'}`;
}

/** Nudges subtitles that run ahead of the speech or behind it. */
export function SubtitleTiming({ delaySec, onChange }) {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.words}>
        <Txt variant="itemName">Subtitle timing</Txt>
        <Txt variant="supporting" color="textMuted">
          {describeDelay(delaySec)}
        </Txt>
      </View>
      <IconButton
        icon={Minus}
        variant="frosted"
        label="Show subtitles earlier"
        onPress={() => onChange(delaySec - STEP_SEC)}
      />
      <IconButton
        icon={Plus}
        variant="frosted"
        label="Show subtitles later"
        onPress={() => onChange(delaySec + STEP_SEC)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
