import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Podcast from 'lucide-react-native/icons/podcast';
import Radio from 'lucide-react-native/icons/radio';
import Tv from 'lucide-react-native/icons/tv';

export const TYPE_ICONS = {
  podcast: Podcast,
  radio: Radio,
  iptv: Tv,
  youtube: MonitorPlay,
};
