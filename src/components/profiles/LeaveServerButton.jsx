import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { useSignOut } from './useSignOut';

/** The way back to Connect for someone who can open no profile. */
export function LeaveServerButton() {
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant="plain"
      label="Use another server"
      busy={isSigningOut}
      onPress={signOut}
      style={styles.tucked}
    />
  );
}

const styles = StyleSheet.create({ tucked: { marginVertical: -space.md } });
