import { useEffect } from 'react';
import { fetchSong } from '../../api/live';
import { useMusic } from '../../hooks/useMusic';
import { useServerView } from '../../hooks/useServerView';

const ASK_EVERY_MS = 5000;

/** The song that a playing station announces, or null. */
export function useSong({ id, kind }) {
  const isSounding = useMusic(now => now.isPlaying && !now.isWaiting);
  const enabled = kind === 'radio' && isSounding;
  const { data, refresh } = useServerView(
    `song:${id}`,
    (client, signal) => fetchSong(client, id, { signal }),
    { enabled, keep: false },
  );

  useEffect(() => {
    const timer = enabled ? setInterval(refresh, ASK_EVERY_MS) : null;
    return () => clearInterval(timer);
  }, [enabled, refresh]);

  return (enabled && data?.title) || null;
}
