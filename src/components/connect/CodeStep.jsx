import { useRef } from 'react';
import { z } from 'zod';
import { CODE_LENGTH, pairingCode } from '../../../contract/pairing';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { CodeField } from '../form/CodeField';
import { ADDRESS_INPUT, Field } from '../form/Field';
import { Button } from '../ui/Button';
import { addressInput } from './addressInput';
import { joinServer } from './joinServer';
import { StepHeading } from './StepHeading';

const schema = z.object({ address: addressInput, code: pairingCode });

/** Takes a code for `server` or, with none chosen yet, an address and a code. */
export function CodeStep({ server, suggestedAddress = '' }) {
  const services = useServices();
  const codeField = useRef(null);
  const form = useForm({
    schema,
    initialValues: { address: server?.base ?? suggestedAddress, code: '' },
    refusalField: 'code',
    onSubmit: pair,
  });

  async function pair({ address, code }) {
    const found = await services.pairing
      .lookUp(address.bases)
      .catch(error => form.setError('address', error.message));
    if (found) {
      await joinServer(services, found, code);
    }
  }

  return (
    <>
      <StepHeading
        overline={server?.name}
        title="Enter a pairing code"
        hint="The owner can get one from the server's console, or from Settings on their own phone."
      />
      {!server && (
        <Field
          label="Server address"
          hint="Away from home, use your relay's address."
          {...ADDRESS_INPUT}
          {...form.field('address')}
          onSubmitEditing={() => codeField.current.focus()}
        />
      )}
      <CodeField
        ref={codeField}
        label="Pairing code"
        type="alphanumeric"
        length={CODE_LENGTH}
        autoFocus={Boolean(server)}
        error={form.errors.code}
        onChangeText={code => form.setValue('code', code)}
        onFilled={form.submit}
      />
      <Button label="Connect" busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
