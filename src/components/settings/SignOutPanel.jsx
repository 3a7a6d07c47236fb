import LogOut from 'lucide-react-native/icons/log-out';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { useSignOut } from './useSignOut';

export function SignOutPanel() {
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Panel>
      <ValueRow
        destructive
        icon={LogOut}
        label={isSigningOut ? 'Signing out…' : 'Sign out of this server'}
        disabled={isSigningOut}
        onPress={signOut}
      />
    </Panel>
  );
}
