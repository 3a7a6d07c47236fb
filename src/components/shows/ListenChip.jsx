import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMusic } from '../../hooks/useMusic';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useServices } from '../../hooks/useServices';
import { lengthOf, remainingSecOf } from '../../lib/describeItem';
import { currentItemOf } from '../../playback/audio/queue';
import { Chip } from '../ui/Chip';

/** Plays or pauses an episode, and shows how much of it is left. */
export function ListenChip({ episode, isPlayed }) {
  const { music } = useServices();
  const { playItem } = useOpenItem();
  const isOn = useMusic(
    state => state.isPlaying && currentItemOf(state)?.id === episode.id,
  );
  const isBegun = remainingSecOf(episode) > 0;
  const isDone = isPlayed && !isBegun;

  if (isOn) {
    return (
      <Chip
        selected
        icon={Pause}
        label="Playing"
        aria-label={`Pause ${episode.title}`}
        onPress={music.pause}
      />
    );
  }
  return (
    <Chip
      icon={isDone ? Check : Play}
      label={isDone ? 'Played' : lengthOf(episode) || 'Play'}
      aria-label={`${isBegun ? 'Resume' : 'Play'} ${episode.title}`}
      onPress={() => playItem(episode)}
    />
  );
}
