import { View } from 'react-native';

/** Has a screen reader say "Loading" for the skeletons inside it. */
export function Loading(viewProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" {...viewProps} />
  );
}
