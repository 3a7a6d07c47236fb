import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { layout, space } from '../../theme/tokens';
import { RetryRow } from './RetryRow';

/**
 * The retry row of a server view that failed. Offline it leaves cached content
 * alone, since the banner already says why that is not fresh.
 */
export function ViewError({ view, style }) {
  const { link } = useSession();
  if (!view.error || (link === 'offline' && view.data)) {
    return null;
  }
  return (
    <RetryRow
      message={view.error.message}
      onRetry={view.refresh}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: layout.pageEdge, marginVertical: space.sm },
});
