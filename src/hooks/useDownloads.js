import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Follows what `read(services.downloads)` gives, which must not be a newly built object. */
export function useDownloads(read) {
  const { downloads } = useServices();
  return useSyncExternalStore(downloads.subscribe, () => read(downloads));
}

/** Whether an item, or any episode or track of it, plays from the phone. */
export const useIsDownloaded = item =>
  useDownloads(downloads => downloads.canPlay(item.id));

/** Whether an item can't play just now: the server is away, and it isn't on the phone. */
export const useIsOutOfReach = item =>
  useDownloads(downloads => !downloads.isInReach(item));
