import SearchX from 'lucide-react-native/icons/search-x';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { ViewStates } from '../ui/ViewStates';
import { ResultGroup } from './ResultGroup';

function NoResults({ query, field, onWiden }) {
  const isNarrowed = field !== 'all';
  return (
    <EmptyState
      icon={SearchX}
      title={`Nothing found for “${query}”`}
      hint={
        isNarrowed
          ? `This search looked only at the ${field}.`
          : 'Check the spelling, or try fewer words.'
      }
      action={
        isNarrowed ? { label: 'Search all', onPress: onWiden } : undefined
      }
    />
  );
}

/** A `useSearch` view, grouped by kind. `onWiden` searches every field. */
export function SearchResults({ view, onOpen, onWiden }) {
  return (
    <ViewStates
      view={view}
      skeleton={<ItemRowSkeleton count={5} />}
      isEmpty={({ groups }) => groups.length === 0}
      empty={<NoResults {...view.data} onWiden={onWiden} />}
    >
      {({ groups, query }) =>
        groups.map(({ kind, items }) => (
          <ResultGroup
            key={kind}
            kind={kind}
            items={items}
            query={query}
            isAlone={groups.length === 1}
            onOpen={onOpen}
          />
        ))
      }
    </ViewStates>
  );
}
