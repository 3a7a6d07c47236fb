import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { channelFields } from '../../../../contract/channels';
import { changeChannel, createChannel } from '../../../api/channels';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../stores/toasts';
import { formValuesOf, randomSeed, withWholeFiller } from './channelForm';
import { createLabels } from './labels';
import { usePreview } from './preview/usePreview';

const describeSaved = ({ name, number, isParked }) =>
  isParked ? `${name} is parked` : `${name} is on channel ${number}`;

/**
 * The `form` that edits a `channel`, or makes it if it has no id, with its `labels`
 * and its `preview`. `change` takes changed fields.
 */
export function useChannelForm(channel) {
  const { goBack } = useNavigation();
  const { client, views } = useServices();
  const [labels] = useState(() => createLabels(channel));
  // The preview and Save shuffle with the same seed, so they give the same schedule.
  const [seed] = useState(randomSeed);

  const form = useForm({
    schema: channelFields,
    initialValues: formValuesOf(channel),
    isEditing: Boolean(channel.id),
    async onSubmit(fields) {
      const body = { ...withWholeFiller(fields, form.values), seed };
      const saved = await (channel.id
        ? changeChannel(client, channel.id, body)
        : createChannel(client, body));
      views.invalidate('channels:');
      goBack();
      showToast({ message: describeSaved(saved) });
    },
  });
  const preview = usePreview(channel, form.values, seed);

  function change(fields) {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name, value);
    }
  }

  return { form, labels, preview, change };
}
