import Aperture from 'lucide-react-native/icons/aperture';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Tv from 'lucide-react-native/icons/tv';
import Video from 'lucide-react-native/icons/video';

export const SOURCE_ICONS = {
  movies: Film,
  tv: Tv,
  music: Music,
  photos: Image,
  homevideos: Video,
  studio: Aperture,
};
