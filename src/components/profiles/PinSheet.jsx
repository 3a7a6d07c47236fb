import { useRef } from 'react';
import { z } from 'zod';
import { pin as pinRule } from '../../../contract/profiles';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { Avatar } from '../ui/Avatar';
import { Sheet } from '../ui/Sheet';
import { PinField } from './PinField';

const schema = z.object({ pin: pinRule });

/** Hands the PIN to `onEnter` on its last digit, and shows what that throws. */
export function PinSheet({ profile, purpose = 'Enter your PIN', onEnter }) {
  const { haptics } = useServices().platform;
  const cells = useRef(null);
  const form = useForm({
    schema,
    initialValues: { pin: '' },
    refusalField: 'pin',
    onSubmit: ({ pin }) =>
      onEnter(pin).catch(error => {
        haptics.error();
        cells.current?.clear();
        throw error;
      }),
  });
  const remedy = profile.isOwner
    ? "Forgotten it? Reset it on the server's console."
    : 'Forgotten it? The owner can set a new one.';

  return (
    <Sheet
      title={profile.name}
      subtitle={purpose}
      leading={<Avatar profile={profile} size={48} />}
    >
      <PinField
        ref={cells}
        form={form}
        secret
        autoFocus
        hint={form.isSubmitting ? 'Checking…' : remedy}
        onFilled={form.submit}
      />
    </Sheet>
  );
}
