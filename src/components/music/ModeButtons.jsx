import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { useMusic } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { isSpeech } from '../../playback/audio/musicState';
import { isShuffled } from '../../playback/audio/queue';
import { openSheet } from '../../stores/sheets';
import { Chip } from '../ui/Chip';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { SPEED_OPTIONS } from '../ui/speedOptions';
import { SleepButton } from './SleepButton';
import { ToggleButton } from './ToggleButton';

const REPEATS = {
  off: { icon: Repeat, label: 'Repeat, off', next: 'all' },
  all: { icon: Repeat, label: 'Repeat, whole queue', next: 'one' },
  one: { icon: Repeat1, label: 'Repeat, this track', next: 'off' },
};

function OrderButtons() {
  const { music } = useServices();
  const repeat = useMusic(now => now.repeat);
  const { icon, label, next } = REPEATS[repeat];
  return (
    <>
      <ToggleButton
        icon={Shuffle}
        label="Shuffle"
        isOn={useMusic(isShuffled)}
        onPress={music.toggleShuffle}
      />
      <ToggleButton
        role="button"
        icon={icon}
        label={label}
        isOn={repeat !== 'off'}
        onPress={() => music.setRepeat(next)}
      />
    </>
  );
}

function SpeedChip() {
  const { music } = useServices();
  const rate = useMusic(now => now.speechRate);
  const choice = {
    title: 'Speed',
    options: SPEED_OPTIONS,
    value: rate,
    onChoose: music.setSpeechRate,
  };
  return (
    <Chip
      label={`Speed ${rate}×`}
      onPress={() => openSheet(ChoiceSheet, choice)}
    />
  );
}

/** How it plays: order and lyrics for music, speed for a podcast, and the sleep timer. */
export function ModeButtons({ item, showsLyrics, onToggleLyrics }) {
  return (
    <View style={styles.row}>
      {item.kind === 'track' && (
        <>
          <OrderButtons />
          <ToggleButton
            icon={MicVocal}
            label="Lyrics"
            isOn={showsLyrics}
            onPress={onToggleLyrics}
          />
        </>
      )}
      {isSpeech(item) && <SpeedChip />}
      <SleepButton item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
