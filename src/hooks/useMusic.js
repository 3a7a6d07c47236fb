import { currentItemOf } from '../playback/audio/queue';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useStore } from './useStore';

/** Follows the part of the audio player's state that `select` picks. */
export const useMusic = select => useStore(useServices().music.state, select);

/** The same for its playhead, which changes four times a second. */
export const useMusicPlayhead = select =>
  useStore(useServices().music.playhead, select);

export const useIsCurrentAudio = item =>
  useMusic(now => currentItemOf(now)?.id === item.id);

/** The item that Next leads to, which also changes when the server comes or goes. */
export function useNextAudio() {
  const { music } = useServices();
  useSession();
  return useMusic(() => music.neighbour(1)?.item);
}
