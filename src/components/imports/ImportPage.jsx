import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import {
  isImportBusy,
  isTakingBack,
  nameImport,
} from '../../../contract/wording/describeImport';
import { isCatalogue } from '../../../contract/wording/importProducts';
import { useSession } from '../../hooks/useSession';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { CatalogueCredit } from '../matches/CatalogueCredit';
import { Page } from '../nav/Page';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { ViewStates } from '../ui/ViewStates';
import { choicesFor } from './accountChoices';
import { AccountsPanel } from './AccountsPanel';
import { DoubtsPanel } from './DoubtsPanel';
import { ImportFooter } from './ImportFooter';
import { ImportStatus } from './ImportStatus';
import { MatchesPanel } from './MatchesPanel';
import { RepeatPanel } from './RepeatPanel';
import { useTakeBack } from './useTakeBack';

const TAKING_BACK = { state: 'importing', progress: { step: 'takingBack' } };

/** One import of the `view` of them all, in whatever state it is. */
export function ImportPage({ view, listed }) {
  const { takeBack, isWaiting } = useTakeBack(listed);
  const found = isWaiting ? { ...listed, ...TAKING_BACK } : listed;
  const [changes, setChanges] = useState({});
  const choices = choicesFor(found, useSession(), changes);
  const hasChanges = Object.keys(changes).length > 0;
  const isBusy = isImportBusy(found);
  const canRun =
    !isBusy && (found.state === 'ready' || Boolean(found.startedAt));
  useLeaveGuard(hasChanges && !isBusy);

  const footer = !isBusy && (
    <ImportFooter found={found} choices={choices} hasChanges={hasChanges} />
  );

  return (
    <Page
      overline="Import"
      title={nameImport(found)}
      footer={footer}
      onRefresh={view.refresh}
    >
      <ViewStates view={view} padded>
        {() => <ImportStatus found={found} />}
      </ViewStates>
      {canRun && isCatalogue(found.product) && <DoubtsPanel />}
      {(canRun || found.counts.length > 0) && <MatchesPanel found={found} />}
      {canRun && choices.length > 0 && (
        <AccountsPanel
          choices={choices}
          onChange={(id, change) => setChanges({ ...changes, [id]: change })}
        />
      )}
      {canRun && !isCatalogue(found.product) && <RepeatPanel found={found} />}
      {!isTakingBack(found) && (
        <Panel>
          <ValueRow
            icon={Undo}
            label={
              found.startedAt ? 'Take this import back' : 'Cancel this import'
            }
            destructive
            onPress={takeBack}
          />
        </Panel>
      )}
      {isCatalogue(found.product) && <CatalogueCredit />}
    </Page>
  );
}
