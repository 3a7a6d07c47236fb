import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import { Field } from '../../form/Field';
import { useLeaveGuard } from '../../form/useLeaveGuard';
import { Page } from '../../nav/Page';
import { Button } from '../../ui/Button';
import { ClockFields } from './clock/ClockFields';
import { DeleteButton } from './DeleteButton';
import { LeaveOutPanel } from './LeaveOutPanel';
import { LogoField } from './logo/LogoField';
import { MixFields } from './MixFields';
import { NumberPanel } from './NumberPanel';
import { noteOn } from './preview/describePreview';
import { SaveStatus } from './preview/SaveStatus';
import { SchedulePreview } from './preview/SchedulePreview';
import { useChannelForm } from './useChannelForm';

/** Edits a `channel`, or makes it if it has no id. */
export function ChannelForm({ channel }) {
  const { goBack } = useNavigation();
  const { form, labels, seed, preview, question, change, save } =
    useChannelForm(channel);
  const [isDeleted, setIsDeleted] = useState(false);
  const { values } = form;
  const isNew = !channel.id;
  // The name shows its own error. Any other field may be folded away.
  const refusal = Object.values({ ...form.errors, name: null }).find(Boolean);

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
          <SaveStatus refusal={refusal} question={question} preview={preview} />
          <Button
            label={form.isSubmitting ? 'Building schedule…' : 'Save'}
            busy={form.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <LogoField
        channel={{ ...channel, name: values.name }}
        value={values.logo}
        onChange={logo => change({ logo })}
      >
        <Field
          {...form.field('name')}
          label="Name"
          placeholder="Family favorites"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={undefined}
        />
      </LogoField>
      {!values.playsOnlyBlocks && (
        <MixFields mix={values} labels={labels} onChange={change} />
      )}
      <View style={styles.panels}>
        <LeaveOutPanel channel={values} labels={labels} onChange={change} />
        <ClockFields
          channel={{ ...values, seed, channelId: channel.id }}
          labels={labels}
          preview={preview.current}
          onChange={change}
        />
        <NumberPanel
          channel={values}
          savedNumber={channel.number}
          onChange={change}
        />
      </View>
      <SchedulePreview
        preview={preview}
        note={noteOn(channel, values)}
        onChange={change}
      />
      {!isNew && (
        <DeleteButton channel={channel} onDeleted={() => setIsDeleted(true)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ panels: { gap: space.sm } });
