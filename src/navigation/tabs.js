import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
import ChannelsScreen from '../screens/ChannelsScreen';
import HomeScreen from '../screens/HomeScreen';
import LibraryScreen from '../screens/LibraryScreen';
import SearchScreen from '../screens/SearchScreen';

/** The tabs of the dock, in order. */
export const tabs = [
  { name: 'Home', icon: House, component: HomeScreen },
  { name: 'Library', icon: LibraryBig, component: LibraryScreen },
  { name: 'Channels', icon: Tv, component: ChannelsScreen },
  { name: 'Search', icon: Search, component: SearchScreen },
];
