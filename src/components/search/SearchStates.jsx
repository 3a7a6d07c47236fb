import SearchX from 'lucide-react-native/icons/search-x';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { ViewStates } from '../ui/ViewStates';

function hintFor({ field, isComplete = true }) {
  if (!isComplete) {
    return 'Your server is still reading new files. Try again in a moment.';
  }
  return field === 'all'
    ? 'Check the spelling, or try fewer words.'
    : `This search looked only at the ${field}.`;
}

function NoResults({ query, field, isComplete, onWiden }) {
  const isNarrowed = field !== 'all';
  return (
    <EmptyState
      icon={SearchX}
      title={`Nothing found for “${query}”`}
      hint={hintFor({ field, isComplete })}
      action={
        isNarrowed ? { label: 'Search all', onPress: onWiden } : undefined
      }
    />
  );
}

/** A `useSearch` view that is loading, has failed or found nothing. `onWiden` searches every field. */
export function SearchStates({ view, onWiden }) {
  return (
    <ViewStates
      view={view}
      skeleton={<ItemRowSkeleton count={5} />}
      isEmpty={({ groups }) => groups.length === 0}
      empty={<NoResults {...view.data} onWiden={onWiden} />}
    />
  );
}
