import ListFilter from 'lucide-react-native/icons/list-filter';
import { aboutKind } from '../../lib/itemKinds';
import { activeFiltersOf, NO_FILTERS } from '../../lib/libraryQuery';
import { typeOfKind } from '../../lib/subscriptionTypes';
import { NoSubscriptions } from '../subscriptions/NoSubscriptions';
import { EmptyState } from '../ui/EmptyState';
import { ViewStates } from '../ui/ViewStates';
import { NoMedia } from './NoMedia';

/** Why a segment has nothing in it: its filters, or the server's folders or subscriptions. */
export function LibraryEmpty({ choices: { selection, change }, facets }) {
  const { plural } = aboutKind(selection.kind);
  const subscriptionType = typeOfKind(selection.kind);

  if (activeFiltersOf(selection).length > 0) {
    return (
      <EmptyState
        icon={ListFilter}
        title={`No ${plural} match`}
        hint="Take a filter away to see more."
        action={{ label: 'Clear filters', onPress: () => change(NO_FILTERS) }}
      />
    );
  }
  if (subscriptionType) {
    return <NoSubscriptions type={subscriptionType} />;
  }
  return (
    <ViewStates view={facets}>
      {({ hasSources }) => (
        <NoMedia hasSources={hasSources} title={`No ${plural} yet`} />
      )}
    </ViewStates>
  );
}
