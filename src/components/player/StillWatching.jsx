import { numberedTitleOf } from '../../lib/describeItem';
import { Interruption } from './Interruption';

/** Asks before the `next` episode, once several have played with no touch. */
export function StillWatching({ upNext, next, onClose }) {
  return (
    <Interruption
      title="Still watching?"
      hint={`Up next: ${numberedTitleOf(next)}`}
      action={{ label: 'Keep watching', onPress: upNext.playNext }}
      onClose={onClose}
    />
  );
}
