import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/ApiError';
import { useSession } from '../../hooks/useSession';
import { layout, space } from '../../theme/tokens';
import { EmptyState } from './EmptyState';
import { HasDock } from './HasDock';
import { RetryRow } from './RetryRow';

// It needs no Retry, since a view loads by itself once the server is back.
function NothingStored({ reason }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CloudOff}
      title="Not available offline"
      hint={reason}
      action={{
        label: 'Open Downloads',
        onPress: () => navigation.navigate('Downloads'),
      }}
    />
  );
}

/**
 * Shows that a server view failed to load, with Retry. Offline, it shows
 * nothing over cached content, since the banner already explains that. If a
 * browsing screen has no cached content, it offers Downloads.
 */
export function ViewError({ view, style }) {
  const isOffline = useSession().link === 'offline';
  const isBrowsing = useContext(HasDock);
  if (!view.error || (isOffline && view.data)) {
    return null;
  }
  const message = describeError(view.error);
  return isOffline && isBrowsing ? (
    <NothingStored reason={message} />
  ) : (
    <RetryRow
      message={message}
      onRetry={view.refresh}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: layout.pageEdge, marginVertical: space.sm },
});
