import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { scanAllSources } from '../../api/sources';
import { useServices } from '../../hooks/useServices';
import { closeSheet, openSheet } from '../../stores/sheets';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { showToast } from '../../stores/toasts';
import { ValueRow } from '../ui/ValueRow';
import { WayPanel } from './WayPanel';
import { WaySheet } from './WaySheet';

export function NfoWay() {
  const { client } = useServices();

  async function scan() {
    closeSheet();
    if (await toastOnFailure(scanAllSources(client))) {
      showToast({ message: 'Looking for changes in your folders' });
    }
  }

  const action = { label: 'Scan now', onPress: scan };
  return (
    <WayPanel way="nfo">
      <ValueRow
        icon={ListOrdered}
        label="How to add NFO files"
        onPress={() => openSheet(WaySheet, { way: 'nfo', action })}
      />
    </WayPanel>
  );
}
