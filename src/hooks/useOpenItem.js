import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { aboutKind, playsAsVideo } from '../../contract/kinds';
import { pictureUrlOf } from '../lib/itemPicture';
import { viewableAmong } from '../lib/viewableAmong';
import { usePlayMusic } from './usePlayMusic';

/**
 * The one place that decides what opening and playing an item of each kind
 * does. `playItem` takes `{ startSec, versionId }`, and resumes by default.
 * `openItem` takes the list that the item is in, for a photo to page through.
 */
export function useOpenItem() {
  const navigation = useNavigation();
  const music = usePlayMusic();

  return useMemo(() => {
    const push = (route, params) =>
      navigation.dispatch(StackActions.push(route, params));

    function openItem(item, list = [item]) {
      if (item.kind === 'person') {
        push('Person', { name: item.title });
      } else if (item.photoAlbum) {
        push('PhotoAlbum', item.photoAlbum);
      } else if (item.kind === 'photo') {
        navigation.navigate('PhotoViewer', viewableAmong(list, item));
      } else if (item.isLive || aboutKind(item.kind).playsOnOpening) {
        playItem(item);
      } else {
        push('Detail', { itemId: item.id });
      }
    }

    function playVideo(item, choices) {
      if (item.isLive) {
        navigation.navigate('WatchChannel', { channel: item });
        return;
      }
      const stillUrl = pictureUrlOf(item, 'still');
      navigation.navigate('Player', { itemId: item.id, stillUrl, ...choices });
    }

    const playItem = (item, choices) =>
      aboutKind(item.kind).isAudio && !playsAsVideo(item)
        ? music.play(item, choices)
        : playVideo(item, choices);

    return { openItem, playItem };
  }, [music, navigation]);
}
