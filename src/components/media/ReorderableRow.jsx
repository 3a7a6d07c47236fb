import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { DragHandle } from '../ui/DragHandle';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { spokenActionProps } from '../ui/reorderActions';
import { SwipeToRemove } from '../ui/SwipeToRemove';
import { RowFrame } from './RowFrame';

/**
 * A row of a `DraggableList`. Its handle calls `onLift`, a swipe `onRemove`, and
 * its "more" button `onMore`. A screen reader is offered `actions` in place of
 * the gestures. Children and the remaining props go to the part that is tapped.
 */
export function ReorderableRow({
  title,
  moreLabel = `More for ${title}`,
  actions,
  isLifted,
  onLift,
  onRemove,
  onMore,
  style,
  ...pressProps
}) {
  const { colors } = useTheme();
  const buttons = (
    <>
      <IconButton
        icon={EllipsisVertical}
        color="textHint"
        label={moreLabel}
        onPress={onMore}
      />
      <DragHandle
        title={title}
        isLifted={isLifted}
        onLift={onLift}
        onShowMoves={onMore}
      />
    </>
  );

  return (
    <SwipeToRemove enabled={!isLifted} onRemove={onRemove}>
      <RowFrame
        trailing={buttons}
        style={[style, isLifted && { backgroundColor: colors.brandWash }]}
      >
        <Press
          feedback="row"
          style={styles.main}
          {...spokenActionProps(actions)}
          {...pressProps}
        />
      </RowFrame>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
});
