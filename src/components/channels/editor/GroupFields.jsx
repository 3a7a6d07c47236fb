import { StyleSheet, View } from 'react-native';
import { PLAY_FROM_RULES } from '../../../../contract/channelRules';
import { space } from '../../../theme/tokens';
import { ChipGroup } from '../../ui/ChipGroup';
import { openChoices } from './ChoicesSheet';
import { RULE_TITLES } from './describeRules';
import { AddChip } from './rules/AddChip';
import { ChoicesPanel } from './rules/ChoicesPanel';
import { KindsPanel } from './rules/KindsPanel';
import { openMenu } from './rules/MenuSheet';
import { YearsPanel } from './rules/YearsPanel';

/** These rules get a panel only once they are used. */
const MORE_RULES = {
  people: 'An actor, a director or an artist',
  moods: 'Such as cozy or tense',
  seenBy: 'Reruns with no spoilers',
  unseenBy: 'Only what is new to someone',
};

/**
 * One group of `rules`. `onChange` takes the whole new group. A `notice` stands
 * under the kinds, and an `action` is a chip beside "More rules".
 */
export function GroupFields({
  rules,
  labels,
  onChange,
  isLeftOut = false,
  startsOpen = false,
  notice,
  action,
}) {
  const group = { rules, labels, onChange };
  const usedRules = Object.keys(MORE_RULES).filter(
    rule => rules[rule].length > 0,
  );

  const choose = rule =>
    openChoices({
      rule,
      chosen: rules[rule],
      labels,
      onChange: values => onChange({ ...rules, [rule]: values }),
    });
  const offerMore = () =>
    openMenu({
      title: 'More rules',
      actions: Object.entries(MORE_RULES).map(([rule, reason]) => ({
        label: RULE_TITLES[rule],
        reason,
        onPress: () => choose(rule),
      })),
    });

  return (
    <View style={styles.panels}>
      <ChoicesPanel
        {...group}
        ruleNames={PLAY_FROM_RULES}
        title={isLeftOut ? 'From' : 'Play from'}
        whenNone="The whole library"
        startsOpen={startsOpen}
      />
      <KindsPanel rules={rules} isLeftOut={isLeftOut} onChange={onChange} />
      {notice}
      <ChoicesPanel {...group} ruleNames={['genres']} />
      <YearsPanel rules={rules} onChange={onChange} />
      {usedRules.map(rule => (
        <ChoicesPanel key={rule} {...group} ruleNames={[rule]} />
      ))}
      <ChipGroup>
        <AddChip label="More rules" onPress={offerMore} />
        {action}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ panels: { gap: space.sm } });
