import { invitationChanges } from '../../../contract/pairing';
import { useForm } from '../../hooks/useForm';
import { closeSheet } from '../../stores/sheets';
import { ErrorText } from '../form/ErrorText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TiedProfilesField } from './TiedProfilesField';

/** Chooses the profiles of an invitation that is already open. */
export function InvitedProfilesSheet({ initialIds, onChoose }) {
  const form = useForm({
    schema: invitationChanges,
    initialValues: { profileIds: initialIds },
    async onSubmit({ profileIds }) {
      await onChoose(profileIds);
      closeSheet();
    },
  });

  const footer = (
    <>
      <ErrorText message={form.errors.profileIds ?? form.formError} />
      <Button
        label="Use these profiles"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      title="Who is the device for?"
      isDirty={form.isDirty}
      footer={footer}
    >
      <TiedProfilesField form={form} />
    </Sheet>
  );
}
