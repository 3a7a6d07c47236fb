import { useNavigation } from '@react-navigation/native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useProfileValue } from '../../hooks/useProfileValue';

/** Opens a subscription's own item or, if it has many, its Library segment. */
export function useOpenSubscription() {
  const navigation = useNavigation();
  const { openItem } = useOpenItem();
  const [, chooseSegment] = useProfileValue('librarySegment');

  return ({ item, type }) => {
    if (item) {
      openItem(item);
    } else {
      chooseSegment(type);
      navigation.popTo('Tabs', { screen: 'Library' });
    }
  };
}
