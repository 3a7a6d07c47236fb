import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Pause from 'lucide-react-native/icons/pause';
import { iconSize } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const AT_REST = {
  none: { icon: ArrowDownToLine },
  failed: { icon: CircleAlert, color: 'negative' },
  done: { icon: CircleArrowDown, color: 'brand' },
};

/** The icon for a download's `status`. An unfinished download gets a progress ring. */
export function DownloadGlyph({
  status,
  fraction,
  color,
  size = iconSize.dock,
}) {
  if (status in AT_REST) {
    return <Icon size={size} color={color} {...AT_REST[status]} />;
  }
  return (
    <ProgressRing fraction={fraction} size={iconSize.dock} thickness={2}>
      <Icon
        icon={status === 'paused' ? Pause : ArrowDown}
        size={12}
        color="brand"
        strokeWidth={2.6}
      />
    </ProgressRing>
  );
}
