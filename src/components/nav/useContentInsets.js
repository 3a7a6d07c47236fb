import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../hooks/useSession';
import { layout } from '../../theme/tokens';

/**
 * The room that content leaves for what floats over it. `top` clears a tab's
 * header and the offline banner, `banner` clears only the banner, and `bottom`
 * clears the dock.
 */
export function useContentInsets() {
  const insets = useSafeAreaInsets();
  const banner = useSession().link === 'offline' ? layout.bannerClearance : 0;
  return {
    top: insets.top + layout.headerClearance + banner,
    bottom: insets.bottom + layout.dockClearance,
    left: insets.left,
    right: insets.right,
    banner,
  };
}
