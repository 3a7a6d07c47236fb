import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/**
 * A list's `refreshControl`, which spins until `onRefresh` settles. A refresh
 * that nobody pulled for shows nothing. `offset` lowers it under a header.
 */
export function usePullToRefresh(onRefresh, offset = 0) {
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  async function refresh() {
    setIsPulled(true);
    try {
      await onRefresh();
    } finally {
      setIsPulled(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={refresh}
      progressViewOffset={offset}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.raised}
    />
  );
}
