import { MISSING_DETAILS_HINT } from '../../contract/wording/describeImport';
import { CatalogueWay } from '../components/imports/CatalogueWay';
import { EarlierImports } from '../components/imports/EarlierImports';
import { NfoWay } from '../components/imports/NfoWay';
import { ServerWay } from '../components/imports/ServerWay';
import { useImports } from '../components/imports/useImports';
import { useUsualPlaces } from '../components/imports/useUsualPlaces';
import { Page } from '../components/nav/Page';
import { AwayNotice } from '../components/sources/AwayNotice';
import { Txt } from '../components/ui/Txt';
import { ViewStates } from '../components/ui/ViewStates';
import { useIsAway } from '../hooks/useIsAway';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';

const LEAD = `${MISSING_DETAILS_HINT} There are three ways to get them.`;
const AWAY_HINT =
  "To keep your computer private, a folder to import is chosen only on your home's Wi-Fi, or on the server's console.";

export default function MovingInScreen() {
  const { views } = useServices();
  const { server } = useSession();
  const isAway = useIsAway();
  const view = useImports();
  const search = useUsualPlaces(view.data);

  return (
    <Page
      overline={server?.name}
      title="Move in"
      onRefresh={() => views.invalidate()}
    >
      <ViewStates view={view} padded>
        {imports => (
          <>
            <EarlierImports imports={imports} />
            {isAway && <AwayNotice hint={AWAY_HINT} />}
            <Txt color="textMuted">{LEAD}</Txt>
            <ServerWay search={search} />
            <CatalogueWay places={search.catalogues} />
            <NfoWay />
          </>
        )}
      </ViewStates>
    </Page>
  );
}
