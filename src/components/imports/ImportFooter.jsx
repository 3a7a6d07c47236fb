import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeError } from '../../api/ApiError';
import { addImport, runImport } from '../../api/imports';
import { useIsAway } from '../../hooks/useIsAway';
import { useServices } from '../../hooks/useServices';
import { ErrorText } from '../form/ErrorText';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';
import { describeUnlimited, runBodyOf } from './accountChoices';
import { IMPORTS_KEY } from './useImports';

/** A button that has the server start work, under the reason if it would not. */
function StartButton({ start, ...buttonProps }) {
  const { profiles, views } = useServices();
  const [isStarting, setIsStarting] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function press() {
    setIsStarting(true);
    setRefusal(null);
    await start().catch(error => setRefusal(describeError(error)));
    // A run may have added profiles, even if its answer was lost.
    await Promise.allSettled([
      profiles.refresh(),
      views.invalidate(IMPORTS_KEY),
    ]);
    setIsStarting(false);
  }

  return (
    <>
      <ErrorText message={refusal} />
      <Button {...buttonProps} busy={isStarting} onPress={press} />
    </>
  );
}

/** The ways on from an import that is ready, done or failed. */
export function ImportFooter({ found, choices, hasChanges }) {
  const { client } = useServices();
  const navigation = useNavigation();
  const isAway = useIsAway();

  if (found.state === 'failed' && !found.startedAt) {
    return (
      <StartButton
        label="Read the folder again"
        disabled={isAway}
        start={() => addImport(client, found.path)}
      />
    );
  }
  const isFinished = found.state === 'done' && !hasChanges;
  const warning = describeUnlimited(choices);
  return (
    <>
      {warning && (
        <Txt variant="supporting" color="textMuted" align="center">
          {warning}
        </Txt>
      )}
      {isFinished && (
        <Button
          label="Go to Home"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      )}
      <StartButton
        variant={isFinished ? 'plain' : 'filled'}
        label={found.startedAt ? 'Import again' : 'Import'}
        start={() => runImport(client, found.id, runBodyOf(choices))}
      />
    </>
  );
}
