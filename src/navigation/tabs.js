import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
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
    name: 'Channels',
    icon: Tv,
    component: lazy(() => import('../screens/ChannelsScreen')),
  },
  {
    name: 'Search',
    icon: Search,
    component: lazy(() => import('../screens/SearchScreen')),
  },
];
