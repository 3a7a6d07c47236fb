import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  GUIDE_REFUSED,
  newSubscription,
} from '../../../contract/subscriptions';
import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { addSubscription, previewSubscription } from '../../api/subscriptions';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { ADDRESS_INPUT, Field } from '../form/Field';
import { AddSheet } from './AddSheet';
import { SourcePreview } from './SourcePreview';
import { useCloseOwnSheet } from './useCloseOwnSheet';
import { useSubscriptionActions } from './useSubscriptionActions';

const schema = newSubscription.omit({ type: true });

const addressesIn = ({ sourceUrl, guideUrl }) =>
  [sourceUrl, guideUrl].map(url => url?.trim()).join(' ');

function labelFor(preview, isSubmitting) {
  if (!preview) {
    return isSubmitting ? 'Checking' : 'Preview';
  }
  if (preview.isSubscribed) {
    return isSubmitting ? 'Updating' : 'Update subscription';
  }
  return isSubmitting ? 'Subscribing' : 'Subscribe';
}

/** A type's form. Its button first shows what is at the address, and then subscribes. */
export function AddByAddress({ type, header }) {
  const { fields } = ABOUT_TYPE[type];
  const { client } = useServices();
  const { announce } = useSubscriptionActions();
  const close = useCloseOwnSheet();
  const [checked, setChecked] = useState(null);
  const previewOf = values =>
    checked?.addresses === addressesIn(values) ? checked.preview : null;

  async function check(values) {
    const preview = await previewSubscription(client, { ...values, type });
    Keyboard.dismiss();
    setChecked({ addresses: addressesIn(values), preview });
  }

  async function subscribe(values) {
    const { title } = await addSubscription(client, { ...values, type });
    close();
    announce(`Subscribed to ${title}`);
  }

  function placeGuideRefusal(error) {
    if (!error.message.startsWith(GUIDE_REFUSED)) {
      throw error;
    }
    form.setError('guideUrl', error.message);
  }

  const form = useForm({
    schema,
    initialValues: Object.fromEntries(fields.map(({ name }) => [name, ''])),
    refusalField: 'sourceUrl',
    onSubmit: values =>
      (previewOf(values) ? subscribe(values) : check(values)).catch(
        placeGuideRefusal,
      ),
  });
  const preview = previewOf(form.values);

  return (
    <AddSheet
      type={type}
      header={header}
      form={form}
      label={labelFor(preview, form.isSubmitting)}
      isDirty={Object.values(form.values).some(Boolean)}
    >
      {fields.map(({ name, label, hint, isAddress }) => (
        <Field
          key={name}
          label={label}
          hint={hint}
          {...(isAddress && ADDRESS_INPUT)}
          {...form.field(name)}
        />
      ))}
      {preview && <SourcePreview preview={preview} />}
    </AddSheet>
  );
}
