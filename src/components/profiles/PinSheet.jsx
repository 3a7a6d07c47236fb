import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { z } from 'zod';
import { pin as pinRule } from '../../../contract/profiles';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { Avatar } from '../ui/Avatar';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { PinField } from './PinField';

const schema = z.object({ pin: pinRule });
const PICTURE_SIZE = 48;
const OWNERS_REMEDY = "Forgotten it? Reset it on the server's console.";

/** Hands the PIN to `onEnter` on its last digit, and shows what that throws. */
function PinForm({ remedy, onEnter, ...sheetProps }) {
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

  return (
    <Sheet {...sheetProps}>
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

export function PinSheet({ profile, purpose = 'Enter your PIN', onEnter }) {
  return (
    <PinForm
      title={profile.name}
      subtitle={purpose}
      leading={<Avatar profile={profile} size={PICTURE_SIZE} />}
      remedy={
        profile.isOwner
          ? OWNERS_REMEDY
          : 'Forgotten it? The owner can set a new one.'
      }
      onEnter={onEnter}
    />
  );
}

/** Asks for any owner's PIN. It names no owner, since this device may not list one. */
export function OwnersPinSheet({ purpose, onEnter }) {
  const { colors } = useTheme();
  return (
    <PinForm
      title="Enter an owner's PIN"
      subtitle={purpose}
      leading={
        <Disc size={PICTURE_SIZE} fill={colors.brandWash}>
          <Icon icon={Lock} color="brand" />
        </Disc>
      }
      remedy={OWNERS_REMEDY}
      onEnter={onEnter}
    />
  );
}
