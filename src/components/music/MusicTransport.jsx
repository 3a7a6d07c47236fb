import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { isLive, isSpeech } from '../../playback/audio/musicState';
import { neighbourOf } from '../../playback/audio/queue';
import { useTheme } from '../../theme/ThemeProvider';
import { withOpacity } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { SkipButton } from '../ui/SkipButton';

const BACK_SEC = 15;
const FORWARD_SEC = 30;

function PlayPause() {
  const { music } = useServices();
  const { colors } = useTheme();
  const isPlaying = useMusic(now => now.isPlaying);
  const glow = {
    borderRadius: radius.pill,
    boxShadow: `0 6px 24px ${withOpacity(colors.brandHalo, 0.5)}`,
  };
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      variant="filled"
      filled
      size={72}
      onPress={music.toggle}
      style={glow}
    />
  );
}

/** Play or pause, between Previous and Next or, for a podcast, timed skips. */
export function MusicTransport({ item }) {
  const { music } = useServices();
  const hasNext = useMusic(now =>
    Boolean(neighbourOf(now, 1) ?? now.onFinished),
  );
  const isMusic = !isSpeech(item) && !isLive(item);

  return (
    <View style={styles.row}>
      {isSpeech(item) && <SkipButton bySec={-BACK_SEC} onSkip={music.skip} />}
      {isMusic && (
        <IconButton
          icon={SkipBack}
          label="Previous"
          filled
          size={56}
          onPress={music.previous}
        />
      )}
      <PlayPause />
      {isMusic && (
        <IconButton
          icon={SkipForward}
          label="Next"
          filled
          size={56}
          disabled={!hasNext}
          onPress={music.next}
        />
      )}
      {isSpeech(item) && <SkipButton bySec={FORWARD_SEC} onSkip={music.skip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.huge,
  },
});
