import { StyleSheet, View } from 'react-native';
import { SKIP_SEC } from '../../playback/video/createControls';
import { MEDIA_SCRIM } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { SkipButton } from '../ui/SkipButton';
import { PlayPauseButton } from './PlayPauseButton';
import { useIsNarrow } from './useIsNarrow';

/** Play or pause, between the two skip buttons. */
export function TransportButtons({ player }) {
  return (
    <View style={[styles.row, useIsNarrow() && styles.close]}>
      <SkipButton fill={MEDIA_SCRIM} onSkip={player.skip} bySec={-SKIP_SEC} />
      <PlayPauseButton player={player} />
      <SkipButton fill={MEDIA_SCRIM} onSkip={player.skip} bySec={SKIP_SEC} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 56 },
  close: { gap: space.huge },
});
