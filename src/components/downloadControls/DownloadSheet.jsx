import { useState } from 'react';
import { playsAsVideo } from '../../../contract/kinds';
import { formatBytes } from '../../../contract/wording/formatBytes';
import { joinFacts } from '../../../contract/wording/formatText';
import { fetchDownloadSizes } from '../../api/downloads';
import { useDownloads } from '../../hooks/useDownloads';
import { useProfileValue } from '../../hooks/useProfileValue';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { countItems } from '../../lib/countItems';
import { closeSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetNote } from '../ui/SheetNote';
import { SheetRow } from '../ui/SheetRow';
import { ViewStates } from '../ui/ViewStates';
import { nearestChoice, qualityChoicesOf } from './qualityChoices';
import { useFreeBytes } from './useFreeBytes';

const USUAL_QUALITIES = { video: '1080p', music: 'original' };

/** A view of the `choices` of quality, each with the size of what is still to download. */
function useChoices(items, medium) {
  const { platform, downloads } = useServices();
  return useServerView(
    'downloadSizes',
    async (client, signal) => {
      const itemIds = [...new Set(items.map(item => item.id))].filter(
        id => !downloads.find(id),
      );
      const device = await platform.video.capabilities();
      const sizes = await fetchDownloadSizes(
        client,
        { itemIds, device },
        { signal },
      );
      return qualityChoicesOf(sizes, medium);
    },
    { keep: false },
  );
}

/**
 * Shows the size of a `selection`, `{ title, items, playlist? }`, at each
 * quality, and queues it.
 */
export function DownloadSheet({ selection }) {
  const { title, items } = selection;
  const { downloads } = useServices();
  const medium = items.some(playsAsVideo) ? 'video' : 'music';
  const [usual, setUsual] = useProfileValue(
    'downloadQualities',
    USUAL_QUALITIES,
  );
  const [quality, setQuality] = useState(usual[medium]);
  const view = useChoices(items, medium);
  const freeBytes = useFreeBytes();
  const waitsForWifi = useDownloads(
    ({ waitReason }) => waitReason() === 'cellular',
  );
  const chosen = view.data && nearestChoice(view.data, quality);

  function start() {
    closeSheet();
    setUsual({ ...usual, [medium]: quality });
    downloads.add({ ...selection, quality: chosen.quality });
    showToast({
      message: waitsForWifi
        ? 'Queued until you have Wi-Fi'
        : 'Added to Downloads',
    });
  }

  return (
    <Sheet
      title={`Download ${title}`}
      subtitle={joinFacts(
        items.length > 1 && countItems(items),
        freeBytes !== null && `${formatBytes(freeBytes)} free on this phone`,
      )}
      footer={<Button label="Download" disabled={!chosen} onPress={start} />}
    >
      <ViewStates view={view} padded>
        {choices =>
          choices.map(choice => (
            <SheetRow
              key={choice.quality}
              label={choice.label}
              reason={joinFacts(
                choice.size,
                choice.bytes > (freeBytes ?? Infinity) && "Won't fit",
              )}
              selected={choice === chosen}
              onPress={() => setQuality(choice.quality)}
            />
          ))
        }
      </ViewStates>
      {view.data?.length === 1 && (
        <SheetNote>A lower quality would be no smaller.</SheetNote>
      )}
      {waitsForWifi && (
        <SheetNote>
          You're on mobile data, so this will wait for Wi-Fi.
        </SheetNote>
      )}
    </Sheet>
  );
}
