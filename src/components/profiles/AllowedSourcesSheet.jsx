import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { closeSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { SwitchRow } from '../ui/SwitchRow';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { useSourceChoices } from './useSourceChoices';

/** Ticks the folders and subscriptions that a profile may see. Null stands for all of them. */
export function AllowedSourcesSheet({ initialIds, onChange }) {
  const view = useSourceChoices();
  const [choice, setChoice] = useState({
    isAll: !initialIds,
    ids: initialIds ?? [],
  });
  const { isAll, ids } = choice;

  function change(changes) {
    const next = { ...choice, ...changes };
    setChoice(next);
    onChange(next.isAll ? null : next.ids);
  }

  // A removed source is not listed, and keeps its tick for when it returns.
  const toggle = id => change({ ids: xor(ids, [id]) });

  const sourceRow = ({ id, name, detail }) => (
    <SheetRow
      key={id}
      role="checkbox"
      label={name}
      reason={detail}
      selected={ids.includes(id)}
      onPress={() => toggle(id)}
    />
  );

  return (
    <Sheet
      title="Sources"
      subtitle="The folders and subscriptions this profile sees"
      footer={<Button label="Use these sources" onPress={closeSheet} />}
    >
      <Panel style={styles.all} footer={!isAll && 'Tick the ones to show.'}>
        <SwitchRow
          label="All sources"
          hint="Also those that you add later"
          value={isAll}
          onChange={value => change({ isAll: value })}
        />
      </Panel>
      {!isAll && (
        <ViewStates
          padded
          view={view}
          isEmpty={sources => sources.length === 0}
          empty={
            <Txt color="textMuted">
              Add folders or subscriptions first, then choose among them here.
            </Txt>
          }
        >
          {sources => sources.map(sourceRow)}
        </ViewStates>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ all: { marginBottom: space.sm } });
