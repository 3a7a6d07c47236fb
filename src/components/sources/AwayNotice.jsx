import House from 'lucide-react-native/icons/house';
import { Panel } from '../ui/Panel';
import { RowLayout } from '../ui/RowLayout';

/** Stands in for the ways to add a folder while the phone is away. */
export function AwayNotice() {
  return (
    <Panel>
      <RowLayout
        icon={House}
        label="This phone is away from home"
        hint="To keep your computer private, folders are added and moved only on your home's Wi-Fi, or on the server's console."
      />
    </Panel>
  );
}
