import Cast from 'lucide-react-native/icons/cast';
import { useStore } from '../../hooks/useStore';
import { DockDisc } from '../nav/DockDisc';
import { useOpenControls } from './useOpenControls';

/** The dock's disc for a video that plays on a display. */
export function CastDisc({ viewing }) {
  const { player } = viewing;
  const { item, stream, isPaused } = useStore(player.state);
  const openControls = useOpenControls(viewing);
  return (
    item && (
      <DockDisc
        label="Casting"
        icon={Cast}
        item={item}
        playhead={player.playhead}
        durationSec={stream?.durationSec}
        isPlaying={!isPaused}
        onOpen={openControls}
        onToggle={isPaused ? player.play : player.pause}
      />
    )
  );
}
