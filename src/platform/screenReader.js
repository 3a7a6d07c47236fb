import { AccessibilityInfo } from 'react-native';
import { createStore } from '../utils/createStore';

/** A store of whether VoiceOver or TalkBack is on. */
export function createScreenReader() {
  const { get, set, subscribe } = createStore(false);
  AccessibilityInfo.isScreenReaderEnabled().then(set);
  AccessibilityInfo.addEventListener('screenReaderChanged', set);
  return { get, subscribe };
}
