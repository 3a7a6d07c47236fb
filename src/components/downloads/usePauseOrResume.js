import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useServices } from '../../hooks/useServices';
import { isUnderWay } from '../../lib/describeDownload';

/** The `{ icon, label, onPress }` that stops an unfinished download, or sets it going. */
export function usePauseOrResume(download) {
  const { pause, resume } = useServices().downloads;
  if (isUnderWay(download)) {
    return { icon: Pause, label: 'Pause', onPress: () => pause([download]) };
  }
  const onPress = () => resume([download]);
  return download.state === 'failed'
    ? { icon: RotateCw, label: 'Retry', onPress }
    : { icon: Play, label: 'Resume', onPress };
}
