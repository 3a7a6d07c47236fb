import Equal from 'lucide-react-native/icons/equal';
import { IconButton } from './IconButton';

/** Lifts a row of a `DraggableList`. A screen reader cannot drag, and gets `onShowMoves`. */
export function DragHandle({ title, isLifted, onLift, onShowMoves }) {
  return (
    <IconButton
      icon={Equal}
      color={isLifted ? 'brand' : 'textHint'}
      label={`Reorder ${title}`}
      aria-selected={isLifted}
      onPressIn={onLift}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onShowMoves}
      onAccessibilityTap={onShowMoves}
    />
  );
}
