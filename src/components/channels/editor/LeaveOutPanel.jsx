import { StyleSheet } from 'react-native';
import { MATCHING_ALL } from '../../../../contract/channelRules';
import {
  ageLimitOptions,
  describeAgeLimit,
} from '../../../../contract/wording/describeLimits';
import { openSheet } from '../../../stores/sheets';
import { space } from '../../../theme/tokens';
import { ChipGroup } from '../../ui/ChipGroup';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { FoldingPanel } from '../../ui/FoldingPanel';
import { ValueRow } from '../../ui/ValueRow';
import { openChoices } from './ChoicesSheet';
import { describeGroup, describeLeftOut, RULE_TITLES } from './describeRules';
import { openGroupSheet } from './GroupSheet';
import { PanelRows } from './PanelRows';
import { AddChip } from './rules/AddChip';
import { GroupRow } from './rules/GroupRow';
import { hasRoomIn, placeForRule, withGroupAt } from './rules/groups';

const QUICK_RULES = ['genres', 'seriesIds', 'itemIds'];

/** What a channel never plays, and its age limit. `onChange` takes the changed fields. */
export function LeaveOutPanel({ channel, labels, onChange }) {
  const { without, maxAge } = channel;
  const groupAt = at => without[at] ?? MATCHING_ALL;
  const setGroup = (at, rules) =>
    onChange({ without: withGroupAt(without, at, rules) });

  function choose(rule) {
    const at = placeForRule(without, rule);
    openChoices({
      rule,
      title: `Leave out ${RULE_TITLES[rule].toLowerCase()}`,
      chosen: groupAt(at)[rule],
      labels,
      onChange: values => setGroup(at, { ...MATCHING_ALL, [rule]: values }),
    });
  }

  const edit = at =>
    openGroupSheet({
      title: 'Leave out',
      subtitle: 'What matches all of these rules never plays.',
      rules: groupAt(at),
      isLeftOut: true,
      labels,
      onChange: rules => setGroup(at, rules),
    });

  const chooseAge = () =>
    openSheet(ChoiceSheet, {
      title: 'Age limit',
      subtitle:
        'Movies and episodes for older viewers, or with no rating, never play.',
      options: ageLimitOptions(maxAge),
      value: maxAge,
      onChoose: age => onChange({ maxAge: age }),
    });

  return (
    <FoldingPanel title="Leave out" summary={describeLeftOut(channel, labels)}>
      {without.map((rules, at) => (
        <GroupRow
          key={at}
          description={describeGroup(rules, labels)}
          onPress={() => edit(at)}
          onRemove={() => setGroup(at, MATCHING_ALL)}
          style={styles.row}
        />
      ))}
      {hasRoomIn(without) && (
        <ChipGroup>
          {QUICK_RULES.map(rule => (
            <AddChip
              key={rule}
              label={RULE_TITLES[rule]}
              aria-label={`Leave out ${RULE_TITLES[rule].toLowerCase()}`}
              onPress={() => choose(rule)}
            />
          ))}
          <AddChip
            label="Something else"
            aria-label="Leave out something else"
            onPress={() => edit(without.length)}
          />
        </ChipGroup>
      )}
      <PanelRows>
        <ValueRow
          label="Age limit"
          value={describeAgeLimit(maxAge)}
          onPress={chooseAge}
        />
      </PanelRows>
    </FoldingPanel>
  );
}

// The cross lines up with the panel's arrow.
const styles = StyleSheet.create({ row: { marginRight: -space.md } });
