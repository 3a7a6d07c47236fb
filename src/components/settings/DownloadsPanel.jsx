import { useSetting } from '../../hooks/useSetting';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';

export function DownloadsPanel() {
  const [isAllowed, setIsAllowed] = useSetting('cellularDownloads');
  return (
    <Panel title="Downloads">
      <SwitchRow
        label="Cellular downloads"
        hint={
          isAllowed
            ? 'Downloads also use mobile data.'
            : 'Downloads wait for Wi-Fi.'
        }
        value={isAllowed}
        onChange={setIsAllowed}
      />
    </Panel>
  );
}
