import { BackHandler } from 'react-native';

/** Android's Back calls the newest listener, and does nothing else. */
export function onBackButton(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
