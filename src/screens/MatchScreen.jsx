import BookX from 'lucide-react-native/icons/book-x';
import { fetchMatch } from '../api/catalogue';
import { CatalogueCredit } from '../components/matches/CatalogueCredit';
import { OurFile } from '../components/matches/OurFile';
import { usePicking } from '../components/matches/usePicking';
import { WorkFinder } from '../components/matches/WorkFinder';
import { Page } from '../components/nav/Page';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ViewStates } from '../components/ui/ViewStates';
import { useServerView } from '../hooks/useServerView';

/** Finds, changes or removes the catalogue's match for a film or series. */
export default function MatchScreen({ navigation, route }) {
  const { itemId, title } = route.params;
  const view = useServerView(
    `match:${itemId}`,
    (client, signal) => fetchMatch(client, itemId, { signal }),
    { keep: false },
  );
  const { pick, saving } = usePicking();

  async function pickAndLeave(work) {
    if ((await pick(view.data, work)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const removeButton = Boolean(view.data?.workId) && (
    <Button
      variant="outlined"
      destructive
      label="Remove the match"
      busy={saving?.workId === null}
      disabled={Boolean(saving?.workId)}
      onPress={() => pickAndLeave(null)}
    />
  );

  return (
    <Page overline={title} title="IMDb match">
      <ViewStates view={view} padded>
        {match => (
          <>
            <OurFile match={match} />
            {match.hasCatalogue ? (
              <WorkFinder match={match} saving={saving} onPick={pickAndLeave}>
                {removeButton}
              </WorkFinder>
            ) : (
              <>
                <EmptyState
                  icon={BookX}
                  title="IMDb's files are not loaded"
                  hint="A backup doesn't hold them. Import them again in Settings to pick another match."
                />
                {removeButton}
              </>
            )}
            <CatalogueCredit />
          </>
        )}
      </ViewStates>
    </Page>
  );
}
