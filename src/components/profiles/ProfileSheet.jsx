import { StyleSheet, View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { closeAllSheets } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { AvatarPicker } from './AvatarPicker';
import { DeleteProfileButton } from './DeleteProfileButton';
import { LimitsPanel } from './LimitsPanel';
import { PinField } from './PinField';
import { blankProfile, isLastOwner, profileFormSchema } from './profileForm';

/** Edits `profile`, or adds a new one when there is none. */
export function ProfileSheet({ profile }) {
  const { profiles, session } = useServices();
  const household = session.get().profiles ?? [];
  const { name, avatar, hasPin, isOwner, ageLimit, allowUnrated, sourceIds } =
    profile ?? blankProfile(household);
  const mustStay = isLastOwner(profile, household);
  const form = useForm({
    schema: profileFormSchema({ hasPin }),
    initialValues: {
      name,
      avatar,
      isOwner,
      ageLimit,
      allowUnrated,
      sourceIds,
      hasPin,
      pin: '',
    },
    isEditing: Boolean(profile),
    async onSubmit(fields) {
      await (profile
        ? profiles.update(profile.id, fields)
        : profiles.add(fields));
      closeAllSheets();
    },
  });
  const { values } = form;
  const needsPin = values.hasPin || values.isOwner;
  const setter = field => value => form.setValue(field, value);

  // Hiding the PIN field also clears the PIN. The field comes back empty, and a
  // PIN that nobody can see must not be saved.
  const pinSwitch = field => value => {
    const next = { ...values, [field]: value };
    form.setValue(field, value);
    if (!next.hasPin && !next.isOwner) {
      form.setValue('pin', '');
    }
  };

  const footer = (
    <>
      <ErrorText message={form.formError} />
      <Button
        label="Save profile"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      title={profile ? 'Edit profile' : 'New profile'}
      isDirty={form.isDirty}
      footer={footer}
    >
      <View style={styles.fields}>
        <Field label="Name" autoCapitalize="words" {...form.field('name')} />
        <AvatarPicker value={values.avatar} onChange={setter('avatar')} />
        {!mustStay && (
          <Panel>
            <SwitchRow
              label="Owner"
              hint="Manages profiles and the server"
              value={values.isOwner}
              onChange={pinSwitch('isOwner')}
            />
            <SwitchRow
              label="Ask for a PIN"
              value={needsPin}
              disabled={values.isOwner}
              onChange={pinSwitch('hasPin')}
            />
          </Panel>
        )}
        {needsPin && (
          <PinField
            form={form}
            label="New PIN"
            autoFocus={!hasPin}
            hint={
              hasPin ? 'Leave it blank to keep the current PIN.' : undefined
            }
          />
        )}
        {!values.isOwner && <LimitsPanel form={form} profile={profile} />}
        {profile && !mustStay && <DeleteProfileButton profile={profile} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
