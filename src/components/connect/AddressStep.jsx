import { z } from 'zod';
import { DEFAULT_PORT } from '../../../contract/pairing';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { ADDRESS_INPUT, Field } from '../form/Field';
import { Button } from '../ui/Button';
import { addressInput } from './addressInput';
import { StepHeading } from './StepHeading';

const schema = z.object({ address: addressInput });

// On iOS, even a typed home address needs the Local Network permission.
const DENIED_HINTS = {
  ios: "Porchlight isn't allowed on your local network. Turn on Local Network in the phone's settings, or enter your relay's address.",
  android:
    "Porchlight isn't allowed to search this network, so enter your server's address.",
};

export function AddressStep({ isDenied, onChoose }) {
  const { pairing, platform } = useServices();
  const form = useForm({
    schema,
    initialValues: { address: '' },
    refusalField: 'address',
    onSubmit: async ({ address }) =>
      onChoose(await pairing.lookUp(address.bases), address.code),
  });

  return (
    <>
      <StepHeading
        title="Where's your server?"
        hint={
          isDenied
            ? DENIED_HINTS[platform.os]
            : "The server's console shows its address."
        }
      />
      <Field
        label="Server address"
        placeholder={`192.168.1.20:${DEFAULT_PORT}`}
        hint="A host, a host and port, or a pasted link."
        autoFocus={!isDenied}
        {...ADDRESS_INPUT}
        {...form.field('address')}
      />
      <Button label="Connect" busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
