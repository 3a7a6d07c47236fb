import { IMDB_CREDIT } from '../../../contract/wording/importProducts';
import { version } from '../../../package.json';
import { fetchCatalogueUse } from '../../api/catalogue';
import { useServerView } from '../../hooks/useServerView';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../stores/sheets';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { LicencesSheet } from './LicencesSheet';

export function AboutPanel() {
  const { server } = useSession();
  const catalogue = useServerView('catalogue', (client, signal) =>
    fetchCatalogueUse(client, { signal }),
  );
  return (
    <Panel title="About" footer={catalogue.data?.isInUse && IMDB_CREDIT}>
      <ValueRow label="App version" value={version} />
      {server.version && (
        <ValueRow label="Server version" value={server.version} />
      )}
      <ValueRow label="Licenses" onPress={() => openSheet(LicencesSheet)} />
    </Panel>
  );
}
