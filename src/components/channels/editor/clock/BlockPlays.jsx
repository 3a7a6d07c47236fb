import Copy from 'lucide-react-native/icons/copy';
import pick from 'lodash/pick';
import { joinFacts } from '../../../../../contract/wording/formatText';
import { useServices } from '../../../../hooks/useServices';
import { describeSlot } from '../../../../lib/channelSlots';
import { Chip } from '../../../ui/Chip';
import { ChipGroup } from '../../../ui/ChipGroup';
import { Panel } from '../../../ui/Panel';
import { ValueRow } from '../../../ui/ValueRow';
import { MixFields } from '../MixFields';
import { describeStart } from '../preview/describePreview';
import { hasRules } from '../rules/groups';

function PlaysFirst({ slots }) {
  const nowMs = useServices().session.serverNow();
  return (
    <Panel title="Plays first">
      {slots.map(slot => (
        <ValueRow
          key={slot.start}
          label={describeSlot(slot).title}
          hint={joinFacts(
            describeStart(slot, nowMs),
            describeSlot(slot).caption,
          )}
        />
      ))}
    </Panel>
  );
}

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
      {slots.length > 0 && <PlaysFirst slots={slots} />}
    </>
  );
}
