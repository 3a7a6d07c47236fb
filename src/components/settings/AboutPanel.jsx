import { version } from '../../../package.json';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../stores/sheets';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { LicencesSheet } from './LicencesSheet';

export function AboutPanel() {
  const { server } = useSession();
  return (
    <Panel title="About">
      <ValueRow label="App version" value={version} />
      {server.version && (
        <ValueRow label="Server version" value={server.version} />
      )}
      <ValueRow label="Licenses" onPress={() => openSheet(LicencesSheet)} />
    </Panel>
  );
}
