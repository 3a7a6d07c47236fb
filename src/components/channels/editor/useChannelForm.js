import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { groupsOf } from '../../../../contract/channelRules';
import { channelFormFields } from '../../../../contract/channels';
import { changeChannel, createChannel } from '../../../api/channels';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../stores/toasts';
import { confirm } from '../../ui/confirm';
import { describeSaved } from '../describeSaved';
import { formValuesOf, randomSeed, withWholeParts } from './channelForm';
import { describeClash } from './describeRules';
import { createLabels } from './labels';
import { usePreview } from './preview/usePreview';
import { findClash } from './rules/groups';

/**
 * The `form` that edits a `channel`, or makes it if it has no id, with its `labels`
 * and its `preview`. `change` takes changed fields. If the rules were changed to ask for
 * two things that can't both play, `question` offers the way out, and `save` asks it first.
 */
export function useChannelForm(channel) {
  const { goBack } = useNavigation();
  const { client, views } = useServices();
  const [labels] = useState(() => createLabels(channel));
  // The preview and Save shuffle with the same seed, so they give the same schedule.
  const [seed] = useState(randomSeed);

  const form = useForm({
    schema: channelFormFields,
    initialValues: formValuesOf(channel),
    isEditing: Boolean(channel.id),
    async onSubmit(fields) {
      const body = { ...withWholeParts(fields, form.values), seed };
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

  const { values } = form;
  const hasNewRules = !isEqual(groupsOf(values), groupsOf(channel));
  const clash = hasNewRules && !values.playsOnlyBlocks && findClash(values);
  const question = clash ? describeClash(clash, labels) : null;

  async function save() {
    if (!question) {
      form.submit();
    } else if (await confirm(question)) {
      change(clash.changes);
      form.submit();
    }
  }

  return { form, labels, seed, preview, question, change, save };
}
