import CirclePause from 'lucide-react-native/icons/circle-pause';
import { fetchChannels } from '../../api/channels';
import { useServerView } from '../../hooks/useServerView';
import { EmptyState } from '../ui/EmptyState';
import { NoChannels } from './NoChannels';

/** Parked channels have no rows in the guide, but an owner's list of channels has them. */
export function EmptyGuide({ onShowCards }) {
  const { data, error } = useServerView(
    'channels:parked',
    (client, signal) => fetchChannels(client, { signal }),
    { keep: false },
  );

  if (data?.items.some(channel => channel.isParked)) {
    return (
      <EmptyState
        icon={CirclePause}
        title="Every channel is parked"
        hint="Bring one back, and it shows here again."
        action={{ label: 'See parked channels', onPress: onShowCards }}
      />
    );
  }
  return Boolean(data || error) && <NoChannels />;
}
