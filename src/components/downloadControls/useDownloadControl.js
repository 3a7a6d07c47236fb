import { useNavigation } from '@react-navigation/native';
import { describeError } from '../../api/ApiError';
import { useDownloads } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { fractionOf, overallStatusOf } from '../../lib/describeDownload';
import { openSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { askToDelete } from './askToDelete';
import { DownloadSheet } from './DownloadSheet';

const LABELS = {
  none: 'Download',
  queued: 'Queued',
  downloading: 'Downloading',
  paused: 'Paused',
  failed: 'Failed',
  done: 'Downloaded',
};

/**
 * What a Download button shows and does, for a target of targets.js:
 * `{ status, label, fraction, press }`.
 */
export function useDownloadControl(target) {
  const services = useServices();
  const navigation = useNavigation();
  const { title, itemIds, playlist } = target;
  useDownloads(({ all }) => all());

  const downloads = itemIds
    .map(services.downloads.find)
    .filter(one => one && (!playlist || one.keptFor.includes(playlist.id)));
  const status = overallStatusOf(downloads, itemIds.length);
  const isPreparing =
    status === 'queued' && downloads.some(one => one.preparedFraction !== null);

  async function choose() {
    try {
      const items = await target.findItems(services);
      const selection = { title, items, playlist };
      if (items.every(item => services.downloads.find(item.id))) {
        services.downloads.add(selection);
        showToast({ message: 'All of it is already in Downloads' });
      } else {
        openSheet(DownloadSheet, { selection });
      }
    } catch (error) {
      showToast({ message: describeError(error) });
    }
  }

  function press() {
    if (status === 'none') {
      choose();
    } else if (status === 'done') {
      askToDelete(services.downloads, {
        title,
        downloads,
        keeper: playlist?.id,
      });
    } else {
      navigation.navigate('Downloads');
    }
  }

  return {
    status,
    label: isPreparing ? 'Preparing' : LABELS[status],
    fraction: fractionOf(downloads),
    press,
  };
}
