import {
  CHANNEL_KINDS,
  kindsPlayedBy,
} from '../../../../../contract/channelRules';
import { Chip } from '../../../ui/Chip';
import { ChipGroup } from '../../../ui/ChipGroup';
import { FoldingPanel } from '../../../ui/FoldingPanel';
import { describeKinds, headingOfKind } from '../describeRules';
import { toggled } from './choices';

export function KindsPanel({ rules, isLeftOut, onChange }) {
  const { kinds } = rules;
  const coversAll = isLeftOut || kindsPlayedBy(rules).includes('youtube');
  const whenNone = coversAll ? 'All' : 'All but subscriptions';

  return (
    <FoldingPanel
      title="Media kinds"
      summary={describeKinds(rules) || whenNone}
    >
      <ChipGroup>
        {CHANNEL_KINDS.map(kind => (
          <Chip
            key={kind}
            label={headingOfKind(kind)}
            selected={kinds.includes(kind)}
            onPress={() => onChange({ ...rules, kinds: toggled(kinds, kind) })}
          />
        ))}
      </ChipGroup>
    </FoldingPanel>
  );
}
