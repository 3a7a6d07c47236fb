import LogOut from 'lucide-react-native/icons/log-out';
import { useSignOut } from '../profiles/useSignOut';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';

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
