import { useState } from 'react';
import {
  needsOwnersPinToOpen,
  OWNERS_PIN_NEEDED,
} from '../../../contract/profileLimits';
import { describeError } from '../../api/ApiError';
import { useServices } from '../../hooks/useServices';
import { openSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { OwnersPinSheet, PinSheet } from './PinSheet';

export function useOpenProfile() {
  const { profiles, session } = useServices();
  const [busyId, setBusyId] = useState(null);

  function askForPin(profile) {
    openSheet(PinSheet, {
      profile,
      onEnter: pin => profiles.open(profile, pin),
    });
  }

  function askForOwnersPin(profile) {
    openSheet(OwnersPinSheet, {
      purpose: `${profile.name} can see more than the last profile here`,
      onEnter: pin => profiles.open(profile, pin),
    });
  }

  async function openUnlocked(profile) {
    setBusyId(profile.id);
    try {
      await profiles.open(profile);
    } catch (error) {
      if (error.body?.code === OWNERS_PIN_NEEDED) {
        askForOwnersPin(profile);
      } else if (error.status === 403) {
        // It was given a PIN after the list was loaded.
        askForPin({ ...profile, hasPin: true });
      } else {
        showToast({ message: describeError(error) });
      }
    }
    setBusyId(null);
  }

  const openProfile = profile =>
    profile.hasPin ? askForPin(profile) : openUnlocked(profile);
  const isLocked = profile =>
    profile.hasPin || needsOwnersPinToOpen(profile, session.lastProfile());
  return { openProfile, isLocked, busyId };
}
