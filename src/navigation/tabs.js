import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import { lazy } from 'react';

/** The tabs of the dock, in order. Each loads on its first visit. */
export const tabs = [
  {
    name: 'Home',
    icon: House,
    component: lazy(() => import('../screens/HomeScreen')),
  },
  {
    name: 'Library',
    icon: LibraryBig,
    component: lazy(() => import('../screens/LibraryScreen')),
  },
  {
    name: 'Search',
    icon: Search,
    component: lazy(() => import('../screens/SearchScreen')),
  },
];
