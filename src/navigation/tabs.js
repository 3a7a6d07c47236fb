import House from 'lucide-react-native/icons/house';
import { lazy } from 'react';

/** The tabs of the dock, in order. Each loads on its first visit. */
export const tabs = [
  {
    name: 'Home',
    icon: House,
    component: lazy(() => import('../screens/HomeScreen')),
  },
];
