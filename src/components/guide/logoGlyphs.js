import Baby from 'lucide-react-native/icons/baby';
import Castle from 'lucide-react-native/icons/castle';
import Cat from 'lucide-react-native/icons/cat';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Drama from 'lucide-react-native/icons/drama';
import Earth from 'lucide-react-native/icons/earth';
import Film from 'lucide-react-native/icons/film';
import Ghost from 'lucide-react-native/icons/ghost';
import Guitar from 'lucide-react-native/icons/guitar';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Laugh from 'lucide-react-native/icons/laugh';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rocket from 'lucide-react-native/icons/rocket';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import Swords from 'lucide-react-native/icons/swords';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';

/** The icon of each symbol in contract/logos.js. */
export const logoGlyphs = {
  baby: Baby,
  castle: Castle,
  cat: Cat,
  'chef-hat': ChefHat,
  clapperboard: Clapperboard,
  drama: Drama,
  earth: Earth,
  film: Film,
  ghost: Ghost,
  guitar: Guitar,
  heart: Heart,
  house: House,
  laugh: Laugh,
  'moon-star': MoonStar,
  music: Music,
  popcorn: Popcorn,
  rabbit: Rabbit,
  rocket: Rocket,
  search: Search,
  sun: Sun,
  swords: Swords,
  'tree-pine': TreePine,
  trophy: Trophy,
  tv: Tv,
};
