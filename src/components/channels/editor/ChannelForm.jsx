import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { describeError } from '../../../api/ApiError';
import {
  changeChannel,
  createChannel,
  deleteChannel,
} from '../../../api/channels';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../stores/toasts';
import { ErrorText } from '../../form/ErrorText';
import { Field } from '../../form/Field';
import { useLeaveGuard } from '../../form/useLeaveGuard';
import { Page } from '../../nav/Page';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { TwoPartPill } from '../../ui/TwoPartPill';
import { channelFormSchema, channelOf, formValuesOf } from './channelForm';
import { RulePanels } from './RulePanels';
import { FirstSlots, MatchCount, usePreview } from './SchedulePreview';

const ORDERS = [
  { value: 'shuffle', label: 'Shuffle' },
  { value: 'sequential', label: 'In order' },
];

const NOTES = {
  shuffle:
    'This is one possible shuffle. Everything plays once before anything repeats.',
  sequential: 'Episodes and tracks play in order, and series take turns.',
  editing:
    'What is on now plays to its end, and the channel carries on from where it has got to.',
};

function DeleteButton({ channel, onDeleted }) {
  const { client, views } = useServices();

  async function askAndDelete() {
    const isSure = await confirm({
      title: `Delete ${channel.name}?`,
      message: 'The channel and its schedule go. Your library stays as it is.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) {
      await deleteChannel(client, channel.id);
      views.invalidate('channels:');
      onDeleted();
    }
  }

  return (
    <Button
      variant="outlined"
      destructive
      label="Delete channel"
      onPress={() =>
        askAndDelete().catch(error =>
          showToast({ message: describeError(error) }),
        )
      }
    />
  );
}

/** Edits a `channel`, or makes it if it has no id. */
export function ChannelForm({ channel }) {
  const { goBack } = useNavigation();
  const { client, views } = useServices();
  const [isDeleted, setIsDeleted] = useState(false);
  const isNew = !channel.id;
  const form = useForm({
    schema: channelFormSchema,
    initialValues: formValuesOf(channel),
    isEditing: !isNew,
    async onSubmit(fields) {
      const { name, number } = await (isNew
        ? createChannel(client, fields)
        : changeChannel(client, channel.id, fields));
      views.invalidate('channels:');
      goBack();
      showToast({ message: `${name} is on channel ${number}` });
    },
  });
  const preview = usePreview(channelOf(form.values));
  const error = form.formError ?? form.errors.rules;

  useLeaveGuard(form.isDirty && !isDeleted);
  useEffect(() => {
    if (isDeleted) {
      goBack();
    }
  }, [goBack, isDeleted]);

  return (
    <Page
      overline={isNew ? 'Channels' : `Channel ${channel.number}`}
      title={isNew ? 'New channel' : 'Edit channel'}
      footer={
        <>
          {error ? (
            <ErrorText message={error} />
          ) : (
            <MatchCount preview={preview} />
          )}
          <Button
            label={form.isSubmitting ? 'Building schedule…' : 'Save'}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Field
        {...form.field('name')}
        label="Name"
        placeholder="Saturday cartoons"
        returnKeyType="done"
        onSubmitEditing={undefined}
      />
      <RulePanels form={form} channel={channel} />
      <TwoPartPill
        label="Order"
        options={ORDERS}
        value={form.values.order}
        onChange={order => form.setValue('order', order)}
      />
      <FirstSlots
        preview={preview}
        note={NOTES[isNew ? form.values.order : 'editing']}
      />
      {!isNew && (
        <DeleteButton channel={channel} onDeleted={() => setIsDeleted(true)} />
      )}
    </Page>
  );
}
