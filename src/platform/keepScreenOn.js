import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** Stops the screen from dimming and locking. Returns the release. */
export function keepScreenOn() {
  activateKeepAwake();
  return deactivateKeepAwake;
}
