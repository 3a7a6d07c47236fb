import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { pictureUrlOf } from '../lib/itemPicture';

/**
 * The one place that decides what opening and playing an item of each kind
 * does. `playItem` takes `{ startSec, versionId }`, and resumes by default.
 */
export function useOpenItem() {
  const navigation = useNavigation();

  return useMemo(() => {
    const push = (route, params) =>
      navigation.dispatch(StackActions.push(route, params));

    function openItem(item) {
      if (item.kind === 'person') {
        push('Person', { name: item.title });
      } else {
        push('Detail', { itemId: item.id });
      }
    }

    function playItem(item, choices) {
      const stillUrl = pictureUrlOf(item, 'still');
      navigation.navigate('Player', { itemId: item.id, stillUrl, ...choices });
    }

    return { openItem, playItem };
  }, [navigation]);
}
