import Copy from 'lucide-react-native/icons/copy';
import pick from 'lodash/pick';
import { Chip } from '../../../ui/Chip';
import { ChipGroup } from '../../../ui/ChipGroup';
import { MixFields } from '../MixFields';
import { FirstSlots } from '../preview/FirstSlots';
import { hasRules } from '../rules/groups';

/** A block's mix, which can start from the channel's `usual` one, and its first `slots`. */
export function BlockPlays({ block, usual, slots = [], labels, onChange }) {
  return (
    <>
      {hasRules(usual.rules) && !hasRules(block.rules) && (
        <ChipGroup>
          <Chip
            icon={Copy}
            label="Copy the usual mix"
            onPress={() =>
              onChange(pick(usual, 'rules', 'also', 'order', 'series'))
            }
          />
        </ChipGroup>
      )}
      <MixFields mix={block} labels={labels} onChange={onChange} />
      {slots.length > 0 && <FirstSlots title="Plays first" slots={slots} />}
    </>
  );
}
