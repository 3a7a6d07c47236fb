import { BLACK } from '../theme/themes';
import { routes } from './routes';

const KINDS = {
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

/** What floats over a route's screen, and the stack options that it takes. */
export function screenKindOf({ name }) {
  return KINDS[routes.find(route => route.name === name)?.kind ?? 'browser'];
}
