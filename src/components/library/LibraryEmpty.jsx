import { aboutKind } from '../../../contract/kinds';
import { activeFiltersOf, NO_FILTERS } from '../../lib/libraryQuery';
import { NoSubscriptions } from '../subscriptions/NoSubscriptions';
import { ViewStates } from '../ui/ViewStates';
import { NoMatches } from './NoMatches';
import { NoMedia } from './NoMedia';
import { UnlessHidden } from './UnlessHidden';

/** Why a segment has nothing in it: its filters, the profile's limits, or what the server has. */
export function LibraryEmpty({ choices: { selection, change }, facets }) {
  const { plural } = aboutKind(selection.kind);
  const subscriptionType = aboutKind(selection.kind).subscription;

  if (activeFiltersOf(selection).length > 0) {
    return <NoMatches plural={plural} onClear={() => change(NO_FILTERS)} />;
  }
  return (
    <UnlessHidden kind={selection.kind}>
      {subscriptionType ? (
        <NoSubscriptions type={subscriptionType} />
      ) : (
        <ViewStates view={facets}>
          {({ hasSources }) => (
            <NoMedia hasSources={hasSources} title={`No ${plural} yet`} />
          )}
        </ViewStates>
      )}
    </UnlessHidden>
  );
}
