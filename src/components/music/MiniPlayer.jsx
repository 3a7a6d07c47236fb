import { useMusic, useMusicPlayhead } from '../../hooks/useMusic';
import { useServices } from '../../hooks/useServices';
import { isLive } from '../../playback/audio/musicState';
import { DockDisc } from '../nav/DockDisc';
import { openNowPlaying } from './nowPlayingStore';

/** The music's disc in the dock. */
export function MiniPlayer({ item }) {
  const { music } = useServices();
  const durationSec = useMusicPlayhead(now => now.durationSec);
  return (
    <DockDisc
      label="Now playing"
      item={item}
      playhead={music.playhead}
      durationSec={isLive(item) ? 0 : durationSec}
      isPlaying={useMusic(now => now.isPlaying)}
      onOpen={openNowPlaying}
      onToggle={music.toggle}
    />
  );
}
