import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { layout, space } from '../../../../theme/tokens';
import { Icon } from '../../../ui/Icon';
import { Press } from '../../../ui/Press';
import {
  reorderActionsOf,
  spokenActionProps,
} from '../../../ui/reorderActions';
import { Txt } from '../../../ui/Txt';
import { moved, toggled } from './choices';
import { openMenu } from './MenuSheet';

/** The items that were picked by hand, in their order. A tap on one moves or removes it. */
export function PickedItems({ ids, labels, onChange }) {
  return ids.map((id, index) => {
    const title = labels.of('itemIds', id);
    const actions = [
      ...reorderActionsOf({
        index,
        count: ids.length,
        onMove: to => onChange(moved(ids, index, to)),
      }),
      { label: 'Remove', icon: X, onPress: () => onChange(toggled(ids, id)) },
    ];
    return (
      <Press
        key={id}
        feedback="row"
        label={`${title}, ${index + 1} of ${ids.length}`}
        onPress={() => openMenu({ title, actions })}
        style={styles.row}
        {...spokenActionProps(actions)}
      >
        <Txt variant="supporting" color="textHint" style={styles.place}>
          {index + 1}
        </Txt>
        <Txt variant="itemName" numberOfLines={2} style={styles.title}>
          {title}
        </Txt>
        <Icon icon={EllipsisVertical} color="textHint" />
      </Press>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  place: { minWidth: space.lg },
  title: { flex: 1 },
});
