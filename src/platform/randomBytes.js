import 'react-native-get-random-values';

export const randomBytes = count =>
  global.crypto.getRandomValues(new Uint8Array(count));
