import { StyleSheet, View } from 'react-native';
import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { useIsAway } from '../../hooks/useIsAway';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

const WHILE_AWAY = 'Away from home, the address must be on the internet.';

/** The frame of each way to add. `header(isDirty)` goes above the form's fields. */
export function AddSheet({
  type,
  header,
  form,
  label,
  isDirty = form.isDirty,
  children,
}) {
  const isLimited = useIsAway() && type !== 'youtube';
  return (
    <Sheet
      title={`Add a ${ABOUT_TYPE[type].name}`}
      subtitle={isLimited ? WHILE_AWAY : undefined}
      isDirty={isDirty && !form.isSubmitting}
      footer={
        <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <View style={styles.fields}>
        {header?.(isDirty)}
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, paddingBottom: space.sm },
});
