import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
import { lazy } from 'react';
import HomeScreen from '../screens/HomeScreen';

/** The tabs of the dock, in order. All but Home load on their first visit. */
export const tabs = [
  {
    name: 'Home',
    icon: House,
    // Not lazy: React holds a suspended screen back for 300 ms.
    component: HomeScreen,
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
