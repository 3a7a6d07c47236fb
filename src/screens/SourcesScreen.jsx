import Plus from 'lucide-react-native/icons/plus';
import { Page } from '../components/nav/Page';
import { RemovedPanel } from '../components/removed/RemovedPanel';
import { AwayNotice } from '../components/sources/AwayNotice';
import { FirstSource, NewSourceSheet } from '../components/sources/NewSource';
import { SourceCards } from '../components/sources/SourceCards';
import { SOURCE_ICONS } from '../components/sources/sourceIcons';
import { useSources } from '../components/sources/useSources';
import { Button } from '../components/ui/Button';
import { Skeleton } from '../components/ui/Skeleton';
import { ViewStates } from '../components/ui/ViewStates';
import { useIsAway } from '../hooks/useIsAway';
import { useSession } from '../hooks/useSession';
import { openSheet } from '../stores/sheets';
import { radius } from '../theme/tokens';

const AWAY_HINT =
  "To keep your computer private, folders are added and moved only on your home's Wi-Fi, or on the server's console.";

export default function SourcesScreen() {
  const { server } = useSession();
  const isAway = useIsAway();
  const view = useSources();

  return (
    <Page overline={server?.name} title="Folders" onRefresh={view.refresh}>
      <ViewStates
        view={view}
        padded
        skeleton={<Skeleton height={120} radius={radius.panel} />}
        isEmpty={sources => sources.length === 0}
        empty={isAway ? <AwayNotice hint={AWAY_HINT} /> : <FirstSource />}
      >
        {sources => (
          <>
            {isAway ? (
              <AwayNotice hint={AWAY_HINT} />
            ) : (
              <Button
                label="Add a folder"
                icon={Plus}
                onPress={() => openSheet(NewSourceSheet)}
              />
            )}
            <SourceCards sources={sources} />
          </>
        )}
      </ViewStates>
      <RemovedPanel what="sources" icons={SOURCE_ICONS} />
    </Page>
  );
}
