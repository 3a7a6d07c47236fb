import Moon from 'lucide-react-native/icons/moon';
import { useMusic, useMusicPlayhead } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { isLive, isSpeech } from '../../playback/audio/musicState';
import { openSheet } from '../../stores/sheets';
import { formatDuration, speakDuration } from '../../utils/formatDuration';
import { Chip } from '../ui/Chip';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { IconButton } from '../ui/IconButton';

const MINUTES = [5, 15, 30, 45, 60, 90];

function optionsFor(item) {
  const end = `End of this ${isSpeech(item) ? 'episode' : 'track'}`;
  return [
    { value: 'off', label: 'Off' },
    ...MINUTES.map(value => ({ value, label: speakDuration(value * 60) })),
    ...(isLive(item) ? [] : [{ value: 'end', label: end }]),
  ];
}

/** Rounded as it is shown, so that the chip is redrawn only when it changes. */
function secLeftOf(sleep, { positionSec, durationSec }) {
  const leftSec = sleep.endsAtMs
    ? (sleep.endsAtMs - Date.now()) / 1000
    : durationSec - positionSec;
  const stepSec = leftSec > 60 ? 60 : 1;
  return Math.max(1, Math.round(leftSec / stepSec) * stepSec);
}

/** Sets the sleep timer, and counts down while it runs. */
export function SleepButton({ item }) {
  const { music } = useServices();
  const sleep = useMusic(now => now.sleep);
  const leftSec = useMusicPlayhead(now => sleep && secLeftOf(sleep, now));
  const choose = () =>
    openSheet(ChoiceSheet, {
      title: 'Sleep timer',
      options: optionsFor(item),
      value: sleep?.after ?? 'off',
      onChoose: music.sleepAfter,
    });

  return sleep ? (
    <Chip
      icon={Moon}
      label={formatDuration(leftSec)}
      aria-label={`Sleep timer, ${speakDuration(leftSec)} left`}
      onPress={choose}
    />
  ) : (
    <IconButton
      icon={Moon}
      color="textMuted"
      label="Sleep timer"
      onPress={choose}
    />
  );
}
