import { StyleSheet, View } from 'react-native';
import { useIsAway } from '../../hooks/useIsAway';
import { useSession } from '../../hooks/useSession';
import { hostOf } from '../../lib/serverAddress';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import { ValueRow } from '../ui/ValueRow';
import { RelaySheet } from './RelaySheet';
import { useRemoteAccess } from './useRemoteAccess';

function hintFor({ isOn, isChanging, problem }) {
  if (!isOn) {
    return 'Phones reach your server only at home.';
  }
  if (isChanging) {
    return 'Testing your relay…';
  }
  return problem
    ? 'Your server keeps trying the relay.'
    : 'Paired phones can play from anywhere.';
}

export function RemoteAccessPanel() {
  const { relayUrl } = useSession().server;
  const remote = useRemoteAccess();
  const isAway = useIsAway();
  const askForRelay = () => openSheet(RelaySheet);

  return (
    <Panel title="Away from home">
      <SwitchRow
        label="Remote access"
        hint={hintFor(remote)}
        value={remote.isOn}
        disabled={remote.isChanging || (isAway && !relayUrl)}
        onChange={relayUrl ? remote.turn : askForRelay}
      />
      {Boolean(remote.problem) && (
        <View style={styles.problem}>
          <ErrorText message={remote.problem} />
        </View>
      )}
      <ValueRow
        label="Relay"
        value={relayUrl ? hostOf(relayUrl) : 'Not set'}
        hint={isAway ? 'Change it at home.' : undefined}
        onPress={isAway ? undefined : askForRelay}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
