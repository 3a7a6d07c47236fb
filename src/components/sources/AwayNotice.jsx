import House from 'lucide-react-native/icons/house';
import { Panel } from '../ui/Panel';
import { RowLayout } from '../ui/RowLayout';

/** Stands in for what needs a folder to be chosen, while the phone is away. */
export function AwayNotice({ hint }) {
  return (
    <Panel>
      <RowLayout
        icon={House}
        label="This phone is away from home"
        hint={hint}
      />
    </Panel>
  );
}
