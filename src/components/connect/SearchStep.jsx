import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/ApiError';
import { space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Arrive } from '../ui/Arrive';
import { Dots } from '../ui/Dots';
import { NoServerFound } from './NoServerFound';
import { ServerRow } from './ServerRow';
import { StepHeading } from './StepHeading';

export function SearchStep({ discovery, onChoose }) {
  const { servers, isOverdue, searchAgain } = discovery;
  const [busyId, setBusyId] = useState(null);
  const [error, setError] = useState(null);
  const isEmpty = servers.length === 0;

  async function choose(server) {
    setBusyId(server.id);
    setError(null);
    await onChoose(server).catch(thrown => setError(describeError(thrown)));
    setBusyId(null);
  }

  if (isEmpty && isOverdue) {
    return <NoServerFound onSearchAgain={searchAgain} />;
  }
  return (
    <>
      <StepHeading
        title="Welcome home"
        hint={
          isEmpty
            ? 'Looking for your server on this network.'
            : 'Choose your server to connect this phone.'
        }
      />
      <View style={styles.list}>
        {isEmpty && <Dots label="Searching" size={8} />}
        {servers.map(server => (
          <Arrive key={server.id}>
            <ServerRow
              server={server}
              isBusy={server.id === busyId}
              onPress={busyId ? undefined : () => choose(server)}
            />
          </Arrive>
        ))}
        <ErrorText message={error} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: 66, justifyContent: 'center', gap: space.sm },
});
