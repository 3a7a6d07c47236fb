import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../../../theme/tokens';
import { IconButton } from '../../../ui/IconButton';
import { Press } from '../../../ui/Press';
import { Txt } from '../../../ui/Txt';

/** A group of rules in words. A tap changes it, and the cross removes it. */
export function GroupRow({ description, onPress, onRemove, style }) {
  return (
    <View style={[styles.row, style]}>
      <Press
        feedback="row"
        label={`Change ${description}`}
        onPress={onPress}
        style={styles.words}
      >
        <Txt variant="itemName">{description}</Txt>
      </Press>
      <IconButton
        icon={X}
        color="textHint"
        label={`Remove ${description}`}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    minHeight: layout.minTarget,
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
});
