import { useState } from 'react';
import { aboutKind } from '../../../../contract/kinds';
import { joinFacts } from '../../../../contract/wording/formatText';
import { closeSheet, openSheet } from '../../../stores/sheets';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { RULE_TITLES } from './describeRules';
import { choiceKeyOf, isAmong, toggled } from './rules/choices';
import { ChoiceSearch } from './rules/ChoiceSearch';

const LIST_FOR_RULE = { seenBy: 'profiles', unseenBy: 'profiles' };

function ChoicesSheet({
  rule,
  title = RULE_TITLES[rule],
  chosen: initiallyChosen,
  labels,
  onChange,
}) {
  const [chosen, setChosen] = useState(initiallyChosen);

  function toggle(choice) {
    const next = toggled(chosen, choice.value);
    labels.remember(choice);
    setChosen(next);
    onChange(next);
  }

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={closeSheet} />}>
      <ChoiceSearch query={{ rule: LIST_FOR_RULE[rule] ?? rule }}>
        {choice => (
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
        )}
      </ChoiceSearch>
    </Sheet>
  );
}

/**
 * Searches for the genres, series or other things that a `rule` can name. It takes
 * `{ rule, chosen, labels, onChange, title? }`, and each tick calls `onChange(chosen)`.
 */
export const openChoices = props =>
  openSheet(ChoicesSheet, props, { stacked: true });
