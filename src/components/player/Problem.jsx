import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useStore } from '../../hooks/useStore';
import { Interruption } from './Interruption';

/** Says why a video can't play. */
export function Problem({ player, onClose }) {
  const problem = useStore(player.state, now => now.problem);
  return (
    <Interruption
      icon={CircleAlert}
      title="This video can't play"
      hint={problem}
      action={{ label: 'Try again', onPress: player.retry }}
      onClose={onClose}
    />
  );
}
