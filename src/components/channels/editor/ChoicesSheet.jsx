import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { aboutKind } from '../../../../contract/kinds';
import { joinFacts } from '../../../../contract/wording/formatText';
import { fetchChoices } from '../../../api/channels';
import { useServerView } from '../../../hooks/useServerView';
import { useSettled } from '../../../hooks/useSettled';
import { closeSheet } from '../../../stores/sheets';
import { space } from '../../../theme/tokens';
import { Field } from '../../form/Field';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SheetNote } from '../../ui/SheetNote';
import { SheetRow } from '../../ui/SheetRow';
import { ViewStates } from '../../ui/ViewStates';
import { choiceKeyOf, isAmong, toggled } from './channelForm';

const TYPING_PAUSE_MS = 300;

/**
 * Searches for the genres, series or other things that a `rule` can name. Each
 * tick calls `onChange(chosen, choice)`.
 */
export function ChoicesSheet({ title, rule, initiallyChosen, onChange }) {
  const [chosen, setChosen] = useState(initiallyChosen);
  const [typed, setTyped] = useState('');
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const found = useServerView(
    `channelChoices:${rule}:${q}`,
    (client, signal) => fetchChoices(client, { rule, q, signal }),
    { keep: false },
  );

  function toggle(choice) {
    const next = toggled(chosen, choice.value);
    setChosen(next);
    onChange(next, choice);
  }

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={closeSheet} />}>
      <Field
        label="Search"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.spaced}
      />
      <ViewStates
        view={found}
        padded
        isEmpty={({ choices }) => choices.length === 0}
        empty={<SheetNote>Nothing found. Try a shorter search.</SheetNote>}
      >
        {({ choices }) =>
          choices.map(choice => (
            <SheetRow
              key={choiceKeyOf(choice.value)}
              role="checkbox"
              label={choice.label}
              reason={joinFacts(
                rule === 'itemIds' && aboutKind(choice.kind).heading,
                choice.hint,
              )}
              selected={isAmong(chosen, choice.value)}
              onPress={() => toggle(choice)}
            />
          ))
        }
      </ViewStates>
      {found.data?.hasMore && <SheetNote>Search to find more.</SheetNote>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ spaced: { marginVertical: space.sm } });
