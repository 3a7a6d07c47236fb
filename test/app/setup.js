import 'react-native-gesture-handler/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  // The library's own mock leaves this hook out.
  useReducedMotion: () => false,
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock drops what is inside its touchables, banners included.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  TouchableWithoutFeedback: require('react-native').View,
}));

// Nothing is laid out under Jest, and a FlashList with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const list = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => list,
    measureFirstChildLayout: () => list,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// On a slow computer, a plain toast would go before a test could find it. So it waits
// to be replaced, unless the test keeps the time itself with fake timers.
jest.mock('../../src/overlays/toastStay', () => {
  const { stayMsOf } = jest.requireActual('../../src/overlays/toastStay');
  const hasFakeTimers = () => 'clock' in setTimeout;
  return {
    stayMsOf: toast =>
      toast.undo || hasFakeTimers() ? stayMsOf(toast) : 5 * 60_000,
  };
});

configure({ asyncUtilTimeout: 20000 });

// The library's own clean-up first lets timers run outside `act`, and React then
// reports each list, tab and sheet that they update.
afterEach(cleanupAsync);

// What React and React Native say of the draggable list and the banner library.
const LIBRARY_NOTICE =
  /outdated JSX transform|^(InteractionManager|SafeAreaView) has been deprecated/;
const { warn } = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_NOTICE.test(message)) {
    warn(message, ...details);
  }
};
