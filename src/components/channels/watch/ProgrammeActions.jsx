import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import {
  canFinishLater,
  pointToFinishFrom,
} from '../../../channels/finishLater';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { showToast } from '../../../stores/toasts';
import { space } from '../../../theme/tokens';
import { formatClock } from '../../../utils/formatDuration';
import { useItemMarks } from '../../items/useItemMarks';
import { MenuButton, MenuButtonRow } from '../../player/MenuButton';
import { useIsNarrow } from '../../player/useIsNarrow';

// On a smaller phone that is turned sideways, three labels leave the progress bar no room.
const ALL_LABELS_FROM_WIDTH = 700;

function FavoriteButton({ item, isIconOnly }) {
  const { isFavorite, toggleFavorite } = useItemMarks(item);
  return (
    <MenuButton
      icon={Heart}
      label="Favorite"
      spokenLabel={isFavorite ? 'Remove from Favorites' : 'Add to Favorites'}
      isOn={isFavorite}
      isIconOnly={isIconOnly}
      onPress={toggleFavorite}
    />
  );
}

function FinishLaterButton({ player, item }) {
  const { progress, views, transport } = useServices();
  const stream = useStore(player.state, now => now.stream);

  async function save() {
    const { positionSec: shownSec } = player.playhead.get();
    const positionSec = pointToFinishFrom(shownSec, stream);
    if (positionSec === null) {
      showToast({ message: 'This is nearly over, so it was not saved' });
      return;
    }
    const point = formatClock(positionSec);
    showToast({
      message:
        transport.get().link === 'offline'
          ? `Saved at ${point}, for when you're back online`
          : `Added to Continue watching at ${point}`,
    });
    const { versionId } = stream;
    await progress.report({ itemId: item.id, versionId, positionSec });
    views.invalidate();
  }

  return (
    <MenuButton
      icon={Bookmark}
      label="Finish this later"
      disabled={!stream}
      onPress={save}
    />
  );
}

/** What a viewer can do with the programme that a channel is playing. */
export function ProgrammeActions({ player, slot, onDetails }) {
  const { item } = slot;
  const isBesideProgress = !useIsNarrow();
  const isTight = useIsNarrow(ALL_LABELS_FROM_WIDTH) && isBesideProgress;
  return (
    <MenuButtonRow style={isBesideProgress && !isTight && styles.spaced}>
      <FavoriteButton item={item} isIconOnly={isTight} />
      <MenuButton
        icon={Info}
        label="Details"
        isIconOnly={isTight}
        onPress={onDetails}
      />
      {canFinishLater(item) && (
        <FinishLaterButton player={player} item={item} />
      )}
    </MenuButtonRow>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.lg, marginLeft: space.md },
});
