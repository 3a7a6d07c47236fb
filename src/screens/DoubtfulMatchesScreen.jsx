import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../contract/wording/formatText';
import { fetchDoubtfulMatches } from '../api/catalogue';
import { CatalogueCredit } from '../components/matches/CatalogueCredit';
import { DoubtCard } from '../components/matches/DoubtCard';
import { usePicking } from '../components/matches/usePicking';
import { ListPage } from '../components/nav/ListPage';
import { EmptyState } from '../components/ui/EmptyState';
import { Txt } from '../components/ui/Txt';
import { ViewStates } from '../components/ui/ViewStates';
import { usePagedView } from '../hooks/usePagedView';
import { layout, space } from '../theme/tokens';

const idOf = match => match.id;

/** The films and series that could be more than one work of the catalogue, or none. */
export default function DoubtfulMatchesScreen() {
  const view = usePagedView('doubtfulMatches', fetchDoubtfulMatches, {
    keep: false,
  });
  const picking = usePicking();

  return (
    <ListPage
      overline={
        view.total > 0
          ? `${formatCount(view.total, 'title')} to go`
          : 'IMDb catalogue'
      }
      title="Pick matches"
      onRefresh={view.refresh}
      header={
        <ViewStates
          view={view}
          isEmpty={({ total }) => total === 0}
          empty={
            <EmptyState
              icon={CircleCheck}
              title="Nothing left to pick"
              hint="To change a match later, open the movie or series and tap Edit."
            />
          }
        >
          {() => (
            <Txt color="textMuted" style={styles.note}>
              The server isn't sure of these. Tap the right match to add its
              genres, cast and score.
            </Txt>
          )}
        </ViewStates>
      }
      data={view.items}
      extraData={picking.saving}
      keyExtractor={idOf}
      renderItem={({ item }) => <DoubtCard match={item} picking={picking} />}
      onEndReached={view.loadMore}
      ListFooterComponent={
        view.total > 0 ? <CatalogueCredit style={styles.note} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: layout.pageEdge, paddingBottom: space.xxl },
});
