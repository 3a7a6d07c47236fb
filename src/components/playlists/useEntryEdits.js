import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { moving, removing, restoring } from '../../playlists/playlistEdits';
import { showRemovalToast } from '../../stores/removalToast';
import { toastOnFailure } from '../../stores/toastOnFailure';

/** `move(from, to)` and `remove(index, title)` for the playlist as it is shown. */
export function useEntryEdits({ id, itemIds }) {
  const { playlists } = useServices();

  return useMemo(() => {
    const save = edit => toastOnFailure(playlists.change(id, edit));
    return {
      move: (from, to) => save(moving(itemIds, from, to)),

      async remove(index, title) {
        if (await save(removing(itemIds, index))) {
          const undo = () => save(restoring(itemIds, index));
          showRemovalToast({ list: id, title, undo });
        }
      },
    };
  }, [playlists, id, itemIds]);
}
