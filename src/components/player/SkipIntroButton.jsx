import FastForward from 'lucide-react-native/icons/fast-forward';
import { StyleSheet } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { MEDIA_SCRIM } from '../../theme/themes';
import { Button } from '../ui/Button';
import { isInIntro } from './skipIntro';

export function SkipIntroButton({ player }) {
  const stream = useStore(player.state, now => now.stream);
  const isDue = useStore(
    player.playhead,
    ({ positionSec }) => stream !== null && isInIntro(stream, positionSec),
  );
  return (
    isDue && (
      <Button
        label="Skip Intro"
        variant="outlined"
        icon={FastForward}
        onPress={() => player.seek(stream.introEndSec)}
        style={styles.onPicture}
      />
    )
  );
}

const styles = StyleSheet.create({
  onPicture: { backgroundColor: MEDIA_SCRIM },
});
