import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import Rss from 'lucide-react-native/icons/rss';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { Avatar } from '../ui/Avatar';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

// Each name is both the row's label and a route in navigation/routes.js.
const SCREENS = [
  { name: 'Playlists', icon: ListMusic },
  { name: 'Favorites', icon: Heart },
  { name: 'History', icon: Clock },
  { name: 'Subscriptions', icon: Rss },
  { name: 'Settings', icon: Settings },
];

/** The menu that the avatar in the header opens. */
export function MenuSheet() {
  const navigation = useNavigation();
  const { profiles } = useServices();
  const { server, profile } = useSession();

  return (
    <Sheet
      title={profile?.name}
      subtitle={server?.name}
      leading={<Avatar profile={profile} size={48} />}
    >
      <MenuRow icon={Users} label="Switch profile" onPress={profiles.close} />
      {SCREENS.map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          label={name}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Sheet>
  );
}
