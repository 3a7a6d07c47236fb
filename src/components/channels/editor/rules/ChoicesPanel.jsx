import { Chip } from '../../../ui/Chip';
import { ChipGroup } from '../../../ui/ChipGroup';
import { FoldingPanel } from '../../../ui/FoldingPanel';
import { openChoices } from '../ChoicesSheet';
import { describeChoices, RULE_TITLES } from '../describeRules';
import { AddChip } from './AddChip';
import { choiceKeyOf, toggled } from './choices';
import { PickedItems } from './PickedItems';

/** Shows what a group has chosen for the rules in `ruleNames`, with a sheet to add more. */
export function ChoicesPanel({
  ruleNames,
  title = RULE_TITLES[ruleNames[0]],
  whenNone = 'Any',
  startsOpen,
  rules,
  labels,
  onChange,
}) {
  const setRule = (rule, values) => onChange({ ...rules, [rule]: values });
  const choose = rule =>
    openChoices({
      rule,
      chosen: rules[rule],
      labels,
      onChange: values => setRule(rule, values),
    });
  const chips = ruleNames
    .filter(rule => rule !== 'itemIds')
    .flatMap(rule => rules[rule].map(value => ({ rule, value })));

  return (
    <FoldingPanel
      title={title}
      summary={describeChoices(rules, ruleNames, labels) || whenNone}
      startsOpen={startsOpen}
    >
      {ruleNames.includes('itemIds') && (
        <PickedItems
          ids={rules.itemIds}
          labels={labels}
          onChange={ids => setRule('itemIds', ids)}
        />
      )}
      <ChipGroup>
        {chips.map(({ rule, value }) => (
          <Chip
            key={choiceKeyOf(value)}
            label={labels.of(rule, value)}
            removable
            onPress={() => setRule(rule, toggled(rules[rule], value))}
          />
        ))}
      </ChipGroup>
      <ChipGroup>
        {ruleNames.map(rule => (
          <AddChip
            key={rule}
            label={RULE_TITLES[rule]}
            aria-label={`Add ${RULE_TITLES[rule].toLowerCase()}`}
            onPress={() => choose(rule)}
          />
        ))}
      </ChipGroup>
    </FoldingPanel>
  );
}
