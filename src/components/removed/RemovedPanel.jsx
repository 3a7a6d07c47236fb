import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeRemoved,
  erasureQuestion,
  REMOVED,
  REMOVED_HINT,
} from '../../../contract/wording/describeRemoval';
import { describeError } from '../../api/ApiError';
import { addAgain, erase, fetchRemoved } from '../../api/removed';
import { useIsAway } from '../../hooks/useIsAway';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { confirm } from '../ui/confirm';
import { Panel } from '../ui/Panel';
import { RowLayout } from '../ui/RowLayout';
import { Txt } from '../ui/Txt';

function RemovedRow({ removed, icon, mayAddAgain }) {
  const { name, place } = removed;
  const { client, views } = useServices();
  const [busyWith, setBusyWith] = useState(null);

  async function run(act, call, doneMessage) {
    setBusyWith(act);
    const message = await call(client, removed).then(
      () => doneMessage,
      describeError,
    );
    showToast({ message });
    await views.invalidate();
    setBusyWith(null);
  }

  async function askToErase() {
    if (await confirm(erasureQuestion(removed))) {
      await run('erasing', erase, `${name} erased`);
    }
  }

  return (
    <View>
      <RowLayout
        icon={icon}
        label={name}
        below={
          Boolean(place) && (
            <Txt variant="supporting" color="textMuted" selectable>
              {place}
            </Txt>
          )
        }
        hint={describeRemoved(removed)}
      />
      <View style={styles.actions}>
        <Button
          variant="plain"
          destructive
          label="Erase"
          aria-label={`Erase: ${name}`}
          busy={busyWith === 'erasing'}
          onPress={askToErase}
        />
        {mayAddAgain && (
          <Button
            variant="outlined"
            label="Add again"
            aria-label={`Add again: ${name}`}
            busy={busyWith === 'adding'}
            onPress={() => run('adding', addAgain, `${name} added again`)}
          />
        )}
      </View>
    </View>
  );
}

/** The removed 'sources' or 'subscriptions', if any, with an icon for each type. */
export function RemovedPanel({ what, icons }) {
  const isAway = useIsAway();
  const { data = [] } = useServerView(`${what}/removed`, (client, signal) =>
    fetchRemoved(client, what, { signal }),
  );
  if (data.length === 0) {
    return null;
  }
  return (
    <Panel title="Removed" footer={REMOVED_HINT}>
      {data.map(REMOVED[what]).map(removed => (
        <RemovedRow
          key={removed.id}
          removed={removed}
          mayAddAgain={what !== 'sources' || !isAway}
          icon={icons[removed.type]}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});
