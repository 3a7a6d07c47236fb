import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { Avatar } from '../components/ui/Avatar';
import { Sheet } from '../components/ui/Sheet';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { routes } from '../navigation/routes';
import { MenuRow } from './MenuRow';

/** The avatar's menu: Switch profile, then each route that has a `menuIcon`. */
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
      {routes
        .filter(route => route.menuIcon)
        .map(({ name, menuIcon }) => (
          <MenuRow
            key={name}
            icon={menuIcon}
            label={name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
    </Sheet>
  );
}
