import { AVATARS } from '../../../contract/avatars';
import { newProfile, pin } from '../../../contract/profiles';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { StepHeading } from '../connect/StepHeading';
import { WelcomeFrame } from '../connect/WelcomeFrame';
import { ErrorText } from '../form/ErrorText';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { AvatarPicker } from './AvatarPicker';
import { LeaveServerButton } from './LeaveServerButton';
import { PinField } from './PinField';

const schema = newProfile.extend({ pin });

/** The first profile of a new server. */
export function CreateOwner({ serverName }) {
  const { profiles } = useServices();
  const form = useForm({
    schema,
    initialValues: { name: '', avatar: AVATARS[0], pin: '' },
    onSubmit: profiles.addOwner,
  });

  return (
    <WelcomeFrame>
      <StepHeading
        overline={serverName}
        title="Make your profile"
        hint="You're the first one here, so you'll be the owner, who looks after profiles and channels."
      />
      <Field label="Name" autoCapitalize="words" {...form.field('name')} />
      <AvatarPicker
        value={form.values.avatar}
        onChange={avatar => form.setValue('avatar', avatar)}
      />
      <PinField form={form} hint="Four digits that keep this profile yours." />
      <ErrorText message={form.formError} />
      <Button
        label="Create profile"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <LeaveServerButton />
    </WelcomeFrame>
  );
}
