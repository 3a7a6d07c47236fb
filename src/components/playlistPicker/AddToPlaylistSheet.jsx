import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { formatCount, joinFacts } from '../../../contract/wording/formatText';
import { fetchPlaylists } from '../../api/playlists';
import { usePagedView } from '../../hooks/usePagedView';
import { useServices } from '../../hooks/useServices';
import { adding, takingBack } from '../../playlists/playlistEdits';
import { closeAllSheets, openSheet } from '../../stores/sheets';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { showToast } from '../../stores/toasts';
import { confirm } from '../ui/confirm';
import { Icon } from '../ui/Icon';
import { LoadMoreButton } from '../ui/LoadMoreButton';
import { Sheet } from '../ui/Sheet';
import { ViewStates } from '../ui/ViewStates';
import { sizeOf } from './describePlaylist';
import { MosaicRow } from './MosaicRow';
import { NewPlaylistSheet } from './NameSheet';

const describeAdded = (count, { name }) =>
  count === 1
    ? `Added to ${name}`
    : `Added ${formatCount(count, 'item')} to ${name}`;

/** `findItemIds(client)` resolves to what is added. `itemId` is given where that is one item. */
export function AddToPlaylistSheet({ title, itemId, findItemIds }) {
  const { client, playlists } = useServices();
  const view = usePagedView(
    `choosePlaylist:${itemId}`,
    (_, page) => fetchPlaylists(client, { itemId, ...page }),
    { keep: false },
  );

  async function addTo(playlist) {
    const itemIds = await findItemIds(client);
    await playlists.change(playlist.id, adding(itemIds), {
      isOnPurpose: playlist.hasItem,
    });
    showToast({
      message: describeAdded(itemIds.length, playlist),
      undo: () =>
        toastOnFailure(playlists.change(playlist.id, takingBack(itemIds))),
    });
  }

  async function choose(playlist) {
    const question = {
      title: 'Add it again?',
      message: `${title} is already in ${playlist.name}.`,
      confirmLabel: 'Add again',
    };
    if (!playlist.hasItem || (await confirm(question))) {
      closeAllSheets();
      await toastOnFailure(addTo(playlist));
    }
  }

  function startNew() {
    openSheet(NewPlaylistSheet, {
      subtitle: `With ${title}`,
      findItemIds: () => findItemIds(client),
      onCreated: playlist =>
        showToast({
          message: describeAdded(playlist.itemIds.length, playlist),
        }),
    });
  }

  const renderPlaylist = playlist => (
    <MosaicRow
      key={playlist.id}
      isInSheet
      covers={playlist.covers}
      name={playlist.name}
      caption={joinFacts(
        sizeOf(playlist.itemCount),
        playlist.hasItem && 'Already added',
      )}
      onPress={() => choose(playlist)}
    >
      {playlist.hasItem && <Icon icon={Check} color="brand" />}
    </MosaicRow>
  );

  return (
    <Sheet title="Add to playlist" subtitle={title}>
      <MosaicRow isInSheet icon={Plus} name="New playlist" onPress={startNew} />
      <ViewStates view={view} padded>
        {({ items }) => items.map(renderPlaylist)}
      </ViewStates>
      <LoadMoreButton view={view} label="More playlists" />
    </Sheet>
  );
}
