import { joinFacts } from '../../../../../contract/wording/formatText';
import { useServerNow } from '../../../../hooks/useServerNow';
import { describeSlot } from '../../../../lib/channelSlots';
import { Panel } from '../../../ui/Panel';
import { ValueRow } from '../../../ui/ValueRow';
import { describeStart } from './describePreview';

const MINUTE_MS = 60_000;

export function FirstSlots({ slots, note }) {
  const nowMs = useServerNow(MINUTE_MS);
  return (
    <Panel title="Preview" footer={note}>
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
