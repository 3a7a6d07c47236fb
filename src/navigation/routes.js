import Settings from 'lucide-react-native/icons/settings';
import { lazy } from 'react';

/**
 * The screens that are pushed over the tabs, each loaded on its first visit.
 * `kind` is 'browser', 'editor' or 'viewer' (see screenKinds.js), and a
 * `menuIcon` lists the screen in the avatar's menu.
 */
export const routes = [
  {
    name: 'Settings',
    kind: 'browser',
    menuIcon: Settings,
    component: lazy(() => import('../screens/SettingsScreen')),
  },
];
