import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { MEDIA_SCRIM } from '../../theme/themes';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { Picture } from './Picture';
import { usePictureGestures } from './usePictureGestures';

const SKIP_MARK_MS = 900;

function SkipMark({ bySec }) {
  const isForward = bySec > 0;
  return (
    <Disc
      size={72}
      fill={MEDIA_SCRIM}
      style={[styles.mark, isForward && styles.atRight]}
    >
      <Icon icon={isForward ? FastForward : Rewind} filled />
      <Txt variant="tileName" compact>{`${Math.abs(bySec)} s`}</Txt>
    </Disc>
  );
}

/** The picture with its gestures. Double taps in a row add up on the side tapped. */
export function TouchablePicture({ player, ...options }) {
  const [skippedSec, setSkippedSec] = useState(0);

  useEffect(() => {
    const timer = skippedSec && setTimeout(setSkippedSec, SKIP_MARK_MS, 0);
    return () => clearTimeout(timer);
  }, [skippedSec]);

  const onSkip = useCallback(
    bySec => {
      player.skip(bySec);
      setSkippedSec(sum =>
        Math.sign(sum) === Math.sign(bySec) ? sum + bySec : bySec,
      );
    },
    [player],
  );
  const { gesture, dropStyle } = usePictureGestures({
    player,
    onSkip,
    ...options,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.stage]}>
        <Animated.View style={[StyleSheet.absoluteFill, dropStyle]}>
          <Picture player={player} />
        </Animated.View>
        {skippedSec !== 0 && <SkipMark bySec={skippedSec} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center' },
  mark: { marginHorizontal: '12%' },
  atRight: { alignSelf: 'flex-end' },
});
