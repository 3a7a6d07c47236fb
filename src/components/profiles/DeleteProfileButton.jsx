import { useServices } from '../../hooks/useServices';
import { closeAllSheets } from '../../stores/sheets';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { Button } from '../ui/Button';
import { confirm } from '../ui/confirm';

export function DeleteProfileButton({ profile }) {
  const { profiles } = useServices();

  async function askAndDelete() {
    const isAgreed = await confirm({
      title: `Delete ${profile.name}?`,
      message:
        "Their history, favorites, playlists and downloads go too. This can't be undone.",
      confirmLabel: `Delete ${profile.name}`,
      destructive: true,
    });
    if (isAgreed && (await toastOnFailure(profiles.remove(profile.id)))) {
      closeAllSheets();
    }
  }

  return (
    <Button
      variant="plain"
      destructive
      label="Delete profile"
      onPress={askAndDelete}
    />
  );
}
