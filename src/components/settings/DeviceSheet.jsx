import { StyleSheet, View } from 'react-native';
import { deviceChanges } from '../../../contract/pairing';
import { NARROWING_NOTE } from '../../../contract/wording/describeDevice';
import { updateDevice } from '../../api/pairing';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { closeSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TiedProfilesField } from './TiedProfilesField';

const OWN_DEVICE_HINT =
  "To choose this phone's profiles, use another device or the console.";

/** Renames a device, and chooses the profiles that it sees. */
export function DeviceSheet({ device, onSaved }) {
  const { client } = useServices();
  const form = useForm({
    schema: deviceChanges,
    initialValues: { profileIds: device.profileIds, name: device.name },
    isEditing: true,
    async onSubmit(changes) {
      await updateDevice(client, device.id, changes);
      await onSaved();
      closeSheet();
    },
  });

  const footer = (
    <>
      <ErrorText message={form.errors.profileIds ?? form.formError} />
      <Button
        label="Save device"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet title="Edit device" isDirty={form.isDirty} footer={footer}>
      <View style={styles.fields}>
        <Field
          label="Name"
          hint={device.isCurrent ? OWN_DEVICE_HINT : undefined}
          {...form.field('name')}
        />
        {!device.isCurrent && (
          <TiedProfilesField form={form} note={NARROWING_NOTE} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
