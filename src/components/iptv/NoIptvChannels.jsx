import Heart from 'lucide-react-native/icons/heart';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { UnlessHidden } from '../library/UnlessHidden';
import { NoSubscriptions } from '../subscriptions/NoSubscriptions';
import { EmptyState } from '../ui/EmptyState';

const NO_FAVORITES = {
  icon: Heart,
  title: 'No favorite channels yet',
  hint: "Choose Add to Favorites in a channel's menu.",
};
const EMPTY_GROUP = {
  icon: ListFilter,
  title: 'This group is empty',
  hint: 'Its channels have left the playlist.',
};

export function NoIptvChannels({ lineup: { group, favorites }, onShowAll }) {
  return group || favorites ? (
    <EmptyState
      {...(favorites ? NO_FAVORITES : EMPTY_GROUP)}
      action={{ label: 'Show all channels', onPress: onShowAll }}
    />
  ) : (
    <UnlessHidden kind="iptv">
      <NoSubscriptions type="iptv" />
    </UnlessHidden>
  );
}
