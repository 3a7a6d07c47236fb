import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useStore } from '../../hooks/useStore';
import { IconButton } from '../ui/IconButton';

const FACES = {
  pause: { icon: Pause, label: 'Pause', filled: true },
  play: { icon: Play, label: 'Play', filled: true },
  again: { icon: RotateCcw, label: 'Play again' },
};

function faceOf({ phase, isPaused }) {
  if (phase === 'ended') {
    return FACES.again;
  }
  return isPaused ? FACES.play : FACES.pause;
}

export function PlayPauseButton({ player }) {
  const face = useStore(player.state, faceOf);
  return (
    <IconButton
      {...face}
      variant="filled"
      size={72}
      onPress={face === FACES.pause ? player.pause : player.play}
    />
  );
}
