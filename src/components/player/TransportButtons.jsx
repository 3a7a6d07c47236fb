import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { SKIP_SEC } from '../../playback/video/createControls';
import { MEDIA_SCRIM } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { PlayPauseButton } from './PlayPauseButton';
import { useIsNarrow } from './useIsNarrow';

function SkipButton({ player, bySec }) {
  const isForward = bySec > 0;
  return (
    <Press
      label={`${isForward ? 'Forward' : 'Back'} ${SKIP_SEC} seconds`}
      onPress={() => player.skip(bySec)}
    >
      <Disc size={56} fill={MEDIA_SCRIM}>
        <Icon
          icon={isForward ? RotateCw : RotateCcw}
          size={36}
          strokeWidth={1.3}
        />
        <Txt variant="badge" allowFontScaling={false} style={styles.seconds}>
          {SKIP_SEC}
        </Txt>
      </Disc>
    </Press>
  );
}

/** Play or pause, between the two skip buttons. */
export function TransportButtons({ player }) {
  return (
    <View style={[styles.row, useIsNarrow() && styles.close]}>
      <SkipButton player={player} bySec={-SKIP_SEC} />
      <PlayPauseButton player={player} />
      <SkipButton player={player} bySec={SKIP_SEC} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 56 },
  close: { gap: space.huge },
  seconds: { position: 'absolute', letterSpacing: 0 },
});
