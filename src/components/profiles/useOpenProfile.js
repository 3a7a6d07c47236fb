import { useState } from 'react';
import { describeError } from '../../api/ApiError';
import { useServices } from '../../hooks/useServices';
import { openSheet } from '../../overlays/sheets';
import { showToast } from '../../overlays/toasts';
import { PinSheet } from './PinSheet';

export function useOpenProfile() {
  const { profiles } = useServices();
  const [busyId, setBusyId] = useState(null);

  function askForPin(profile) {
    openSheet(PinSheet, {
      profile,
      onEnter: pin => profiles.open(profile, pin),
    });
  }

  async function openUnlocked(profile) {
    setBusyId(profile.id);
    try {
      await profiles.open(profile);
    } catch (error) {
      if (error.status === 403) {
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
  return { openProfile, busyId };
}
