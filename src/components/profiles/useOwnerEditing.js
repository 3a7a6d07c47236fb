import { useCallback, useEffect, useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { closeAllSheets, openSheet, sheetStore } from '../../stores/sheets';
import { createStore } from '../../utils/createStore';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { PinSheet } from './PinSheet';

// Editing ends by itself, so that whoever picks the device up next can't act as
// the owner.
const EDITING_MS = 5 * 60_000;

const actCounter = createStore(0);

/** For a sheet in which the owner may work for longer than that. Call it at each act. */
export const keepEditing = () => actCounter.set(count => count + 1);

/** The picker's editing mode, which an owner's PIN opens. */
export function useOwnerEditing() {
  const { profiles, session } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const sheets = useStore(sheetStore);
  const actCount = useStore(actCounter);
  const stopEditing = useCallback(() => {
    closeAllSheets();
    profiles.close();
    setIsEditing(false);
  }, [profiles]);
  useBackButton(isEditing, stopEditing);

  // Each sheet that opens or closes starts the wait afresh.
  useEffect(() => {
    const timer = isEditing && setTimeout(stopEditing, EDITING_MS);
    return () => clearTimeout(timer);
  }, [isEditing, stopEditing, sheets, actCount]);

  function askForPin(owner) {
    openSheet(PinSheet, {
      profile: owner,
      purpose: "Enter the owner's PIN to edit profiles",
      async onEnter(pin) {
        await profiles.authorize(owner, pin);
        closeAllSheets();
        setIsEditing(true);
      },
    });
  }

  function startEditing() {
    const owners = session.get().profiles.filter(profile => profile.isOwner);
    if (owners.length === 1) {
      askForPin(owners[0]);
    } else {
      openSheet(ChoiceSheet, {
        title: 'Which owner are you?',
        options: owners.map(({ id, name }) => ({ value: id, label: name })),
        onChoose: id => askForPin(owners.find(owner => owner.id === id)),
      });
    }
  }

  return { isEditing, startEditing, stopEditing };
}
