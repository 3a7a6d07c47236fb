import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { withDayHeadings } from '../components/history/historyDays';
import { HistoryRow } from '../components/history/HistoryRow';
import { useHistory } from '../components/history/useHistory';
import { ItemRowSkeleton } from '../components/media/ItemRowSkeleton';
import { ListPage } from '../components/nav/ListPage';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { SectionHeading } from '../components/ui/SectionHeading';
import { ViewStates } from '../components/ui/ViewStates';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { space } from '../theme/tokens';

const keyOf = line => line.id;
const typeOf = line => (line.heading ? 'day' : 'entry');

export default function HistoryScreen() {
  const { session } = useServices();
  const { profile } = useSession();
  const { view, entries, remove, askToClear } = useHistory();

  const renderLine = ({ item: line, index }) =>
    line.heading ? (
      <SectionHeading
        title={line.heading}
        style={[styles.day, index > 0 && styles.laterDay]}
      />
    ) : (
      <HistoryRow entry={line} onRemove={remove} />
    );

  return (
    <ListPage
      overline={profile?.name}
      title="History"
      action={
        entries.length > 0 && (
          <Button variant="plain" label="Clear" onPress={askToClear} />
        )
      }
      onRefresh={view.refresh}
      header={
        <ViewStates
          view={view}
          skeleton={<ItemRowSkeleton shape="square" count={6} />}
        >
          {() =>
            entries.length === 0 && (
              <EmptyState
                icon={Clock}
                title="No history yet"
                hint="What you watch and listen to shows up here."
              />
            )
          }
        </ViewStates>
      }
      data={withDayHeadings(entries, session.serverNow())}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderLine}
      onEndReached={view.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: space.xs },
  laterDay: { marginTop: space.xl },
});
