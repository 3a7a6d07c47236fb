import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the screen of a viewing that is being cast. */
export function useOpenControls(viewing) {
  const navigation = useNavigation();
  return () => {
    const { name, params } = viewing.route();
    navigation.navigate(name, params);
  };
}
