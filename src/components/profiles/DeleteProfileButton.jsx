import { useServices } from '../../hooks/useServices';
import { confirm } from '../../overlays/confirm';
import { isSaved } from '../../overlays/isSaved';
import { closeAllSheets } from '../../overlays/sheets';
import { Button } from '../ui/Button';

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
    if (isAgreed && (await isSaved(profiles.remove(profile.id)))) {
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
