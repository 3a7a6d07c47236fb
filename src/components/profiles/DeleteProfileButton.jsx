import { describeError } from '../../api/ApiError';
import { useServices } from '../../hooks/useServices';
import { confirm } from '../../overlays/confirm';
import { closeAllSheets } from '../../overlays/sheets';
import { showToast } from '../../overlays/toasts';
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
    if (isAgreed) {
      await profiles
        .remove(profile.id)
        .then(closeAllSheets, error =>
          showToast({ message: describeError(error) }),
        );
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
