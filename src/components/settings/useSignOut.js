import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { confirm } from '../../overlays/confirm';

/** Says what signing out removes, asks, and then does it. */
export function useSignOut() {
  const { pairing, progress, session } = useServices();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function signOut() {
    const isAgreed = await confirm({
      title: `Sign out of ${session.get().server.name}?`,
      message:
        "This removes every profile's downloads from this phone, and any progress that hasn't reached the server yet. The owner will have to let this phone in again.",
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (isAgreed) {
      setIsSigningOut(true);
      await progress.sync();
      await pairing.signOut();
    }
  }

  return { signOut, isSigningOut };
}
