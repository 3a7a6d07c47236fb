import { StyleSheet, View } from 'react-native';
import { newInvitation } from '../../../contract/pairing';
import { useForm } from '../../hooks/useForm';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { InviteSheet } from './InviteSheet';
import { TiedProfilesField } from './TiedProfilesField';

/** Asks whom a week's link is for, before it is made. */
export function AwayLinkSheet() {
  const form = useForm({
    schema: newInvitation,
    initialValues: { profileIds: null, label: '' },
    onSubmit: fields =>
      openSheet(InviteSheet, { choices: { ...fields, isForAway: true } }),
  });

  const footer = (
    <>
      <ErrorText message={form.errors.profileIds} />
      <Button label="Make link" onPress={form.submit} />
    </>
  );

  return (
    <Sheet
      title="Invite someone away"
      subtitle="The link lasts a week, and lets one device in."
      isDirty={form.isDirty}
      footer={footer}
    >
      <View style={styles.fields}>
        <Field
          label="Who it is for"
          hint="Optional. It names the link in your list of devices."
          autoCapitalize="words"
          {...form.field('label')}
          // The profiles come next, so Return must not make the link.
          onSubmitEditing={undefined}
        />
        <TiedProfilesField form={form} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
