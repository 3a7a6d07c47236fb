import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens the playing programme's Detail. It first notes
 * where to come back to: the channel that is on by now, live, or the same place
 * for a viewer who has paused or is behind.
 */
export function useOpenDetails({ player, tuner }) {
  const navigation = useNavigation();
  return () => {
    const { channel, slot, isLive } = tuner.get();
    const keepsPlace = !isLive || player.state.get().isPaused;
    const atMs = keepsPlace ? tuner.shownMs() : undefined;
    navigation.setParams({ channel, atMs });
    navigation.push('Detail', { itemId: slot.albumId ?? slot.item.id });
  };
}
