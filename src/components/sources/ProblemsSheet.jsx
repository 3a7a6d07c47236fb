import { StyleSheet } from 'react-native';
import { describeProblemCount } from '../../../contract/wording/describeSource';
import { fetchProblems } from '../../api/sources';
import { usePagedView } from '../../hooks/usePagedView';
import { LoadMoreButton } from '../ui/LoadMoreButton';
import { RowLayout } from '../ui/RowLayout';
import { Sheet } from '../ui/Sheet';
import { ViewStates } from '../ui/ViewStates';

/** Every file of a source that could not be read, with the reason. */
export function ProblemsSheet({ source }) {
  const view = usePagedView(
    `problems:${source.id}`,
    (client, page) => fetchProblems(client, source.id, page),
    { keep: false },
  );

  return (
    <Sheet
      title={describeProblemCount(view.data?.total ?? source.problemCount)}
      subtitle="A file leaves this list once it is fixed or removed."
    >
      <ViewStates view={view} padded>
        {({ items }) =>
          items.map(({ path, reason }) => (
            <RowLayout
              key={`${path}:${reason}`}
              label={path}
              hint={reason}
              style={styles.row}
            />
          ))
        }
      </ViewStates>
      <LoadMoreButton view={view} label="Show more" />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
