import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { relayAddress } from '../../../contract/server';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { closeAllSheets } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { space } from '../../theme/tokens';
import { ADDRESS_INPUT, Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { RemoteId } from './RemoteId';

const schema = z.object({ relayUrl: relayAddress });

/** Takes a relay's address, and turns remote access on once it has passed the test. */
export function RelaySheet() {
  const { pairing } = useServices();
  const { server } = useSession();
  const form = useForm({
    schema,
    initialValues: { relayUrl: server.relayUrl ?? '' },
    refusalField: 'relayUrl',
    isEditing: true,
    async onSubmit(changes) {
      await pairing.changeServer({ ...changes, remoteAccess: true });
      closeAllSheets();
      showToast({ message: 'Remote access is on' });
    },
  });

  return (
    <Sheet
      title="Your relay"
      subtitle="Phones that are away reach your server through a relay: a small program that you run on a host on the internet."
      isDirty={form.isDirty}
      footer={
        <Button
          label={server.remoteAccess ? 'Test and save' : 'Test and turn on'}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <View style={styles.steps}>
        {server.ownRemoteId && <RemoteId remoteId={server.ownRemoteId} />}
        <Field
          label="Relay address"
          placeholder="relay.example.org"
          hint="It can see what passes through, so use one that you trust."
          {...ADDRESS_INPUT}
          {...form.field('relayUrl')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ steps: { gap: space.lg } });
