import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Press } from './Press';
import { Txt } from './Txt';

/** Calls `onSkip(bySec)`, which is negative to go back. `fill` colours its disc. */
export function SkipButton({ bySec, onSkip, fill }) {
  const isForward = bySec > 0;
  return (
    <Press
      label={`${isForward ? 'Forward' : 'Back'} ${Math.abs(bySec)} seconds`}
      onPress={() => onSkip(bySec)}
    >
      <Disc size={56} fill={fill}>
        <Icon
          icon={isForward ? RotateCw : RotateCcw}
          size={36}
          strokeWidth={1.3}
        />
        <Txt variant="badge" allowFontScaling={false} style={styles.seconds}>
          {Math.abs(bySec)}
        </Txt>
      </Disc>
    </Press>
  );
}

const styles = StyleSheet.create({
  seconds: { position: 'absolute', letterSpacing: 0 },
});
