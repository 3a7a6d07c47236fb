import { useState } from 'react';
import { OWNERS_PIN_NEEDED } from '../../../contract/profileLimits';
import { ApiError, describeError } from '../../api/ApiError';
import { useServices } from '../../hooks/useServices';
import { openSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { confirm } from '../ui/confirm';
import { OwnersPinSheet } from './PinSheet';

const NO_WAY_TO_CHECK =
  "This phone can't check that PIN without your server. If the server is gone for good, remove this app and install it again.";

/** Says what signing out removes, asks, and then does it. */
export function useSignOut() {
  const { pairing, progress, session } = useServices();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function leave(ownersPin) {
    await progress.sync();
    await pairing.signOut(ownersPin);
  }

  function onRefusal(refusal) {
    if (refusal.body?.code !== OWNERS_PIN_NEEDED) {
      showToast({ message: describeError(refusal) });
      return;
    }
    openSheet(OwnersPinSheet, {
      purpose: 'A profile with limits was last open here',
      onEnter: pin =>
        leave(pin).catch(error => {
          throw error.isOffline ? new ApiError(NO_WAY_TO_CHECK) : error;
        }),
    });
  }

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
      await leave().catch(onRefusal);
      setIsSigningOut(false);
    }
  }

  return { signOut, isSigningOut };
}
