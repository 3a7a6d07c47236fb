import { BLACK } from '../theme/themes';

/** What floats over each kind of screen, and the stack options that it takes. */
export const screenKinds = {
  browser: { hasDock: true, hasBanner: true },
  editor: { hasDock: false, hasBanner: true },
  viewer: {
    hasDock: false,
    hasBanner: false,
    options: {
      animation: 'fade',
      orientation: 'default',
      gestureEnabled: false,
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
      contentStyle: { backgroundColor: BLACK },
    },
  },
};
