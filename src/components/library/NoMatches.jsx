import ListFilter from 'lucide-react-native/icons/list-filter';
import { EmptyState } from '../ui/EmptyState';

/** Says that the filters have left none of the `plural`. */
export function NoMatches({ plural, onClear }) {
  return (
    <EmptyState
      icon={ListFilter}
      title={`No ${plural} match`}
      hint="Take a filter away to see more."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
