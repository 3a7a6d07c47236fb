import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo, useState } from 'react';
import { describeError } from '../../api/ApiError';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useServices } from '../../hooks/useServices';
import { pictureUrlOf } from '../../lib/itemPicture';
import { closeAllSheets } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';

const playerScreenOn = navigation => ({
  open(item) {
    closeAllSheets();
    navigation.navigate('Player', {
      itemId: item.id,
      stillUrl: pictureUrlOf(item, 'still'),
      isInPlaylist: true,
    });
  },
  close() {
    if (navigation.getCurrentRoute().name === 'Player') {
      navigation.goBack();
    }
  },
});

/**
 * `playFrom(index)` and `shuffle()`, which pass over what cannot play, and
 * `isStarting`. With `isFromPhone`, only downloads play and the server isn't asked.
 */
export function usePlayPlaylist({ name, itemIds }, { isFromPhone } = {}) {
  const { downloads, playlists } = useServices();
  // The app's own navigation, since a playlist plays on after its screen is gone.
  const navigation = useContext(NavigationContainerRefContext);
  const { playItem: playAlone } = useOpenItem();
  const [isStarting, setIsStarting] = useState(false);

  const controls = useMemo(() => {
    async function start(entryIndex, begin) {
      setIsStarting(true);
      try {
        const items = isFromPhone
          ? downloads.itemsOf(itemIds)
          : await downloads.lookUpItems(itemIds);
        const playable = new Set(items.map(item => item.id));
        const index = itemIds
          .slice(0, entryIndex)
          .filter(id => playable.has(id)).length;
        if (index < items.length) {
          begin(
            {
              name,
              items,
              playAlone,
              playerScreen: playerScreenOn(navigation),
            },
            index,
          );
        } else {
          showToast({
            message:
              "That can't play now. Its file is missing or out of reach.",
          });
        }
      } catch (error) {
        showToast({ message: describeError(error) });
      }
      setIsStarting(false);
    }

    return {
      playFrom: index => start(index, playlists.playthrough.play),
      shuffle: () => start(0, playlists.playthrough.shuffle),
    };
  }, [downloads, playlists, navigation, playAlone, name, itemIds, isFromPhone]);

  return { ...controls, isStarting };
}
