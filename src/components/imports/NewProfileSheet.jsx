import { StyleSheet, View } from 'react-native';
import { newProfile } from '../../../contract/profiles';
import { useForm } from '../../hooks/useForm';
import { closeSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { Field } from '../form/Field';
import { AgeLimitRow } from '../profiles/AgeLimitRow';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';

/** Edits the `name` and `ageLimit` of a profile that an import is about to make. */
export function NewProfileSheet({ fields, onDone }) {
  const form = useForm({
    schema: newProfile,
    initialValues: fields,
    onSubmit(edited) {
      onDone(edited);
      closeSheet();
    },
  });

  return (
    <Sheet
      title="New profile"
      subtitle="It is added when you import. You can then give it a picture and a PIN in Settings."
      isDirty={form.isDirty}
      footer={<Button label="Done" onPress={form.submit} />}
    >
      <View style={styles.fields}>
        <Field label="Name" autoCapitalize="words" {...form.field('name')} />
        <Panel>
          <AgeLimitRow form={form} />
        </Panel>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
