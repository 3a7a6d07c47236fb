import { StyleSheet } from 'react-native';
import {
  describeUnmatched,
  MISS_REASONS,
} from '../../../contract/wording/describeImport';
import { fetchUnmatched } from '../../api/imports';
import { usePagedView } from '../../hooks/usePagedView';
import { LoadMoreButton } from '../ui/LoadMoreButton';
import { RowLayout } from '../ui/RowLayout';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';

/** Everything that an import could not match, with the reason. */
export function UnmatchedSheet({ found }) {
  const view = usePagedView(
    `unmatched:${found.id}`,
    (client, page) => fetchUnmatched(client, found.id, page),
    { keep: false },
  );

  return (
    <Sheet title="Not matched" subtitle={describeUnmatched(found)}>
      <ViewStates view={view} padded>
        {({ items }) =>
          items.map(({ title, path, reason }, index) => (
            <RowLayout
              key={index}
              label={title}
              below={<Txt variant="supporting">{MISS_REASONS[reason]}</Txt>}
              hint={path}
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
