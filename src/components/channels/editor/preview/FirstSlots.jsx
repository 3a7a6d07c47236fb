import { joinFacts } from '../../../../../contract/wording/formatText';
import { useServices } from '../../../../hooks/useServices';
import { describeSlot } from '../../../../lib/channelSlots';
import { Panel } from '../../../ui/Panel';
import { ValueRow } from '../../../ui/ValueRow';
import { describeDayAndTime } from './describePreview';

export function FirstSlots({ title, slots, note }) {
  const nowMs = useServices().session.serverNow();
  return (
    <Panel title={title} footer={note}>
      {slots.map(slot => (
        <ValueRow
          key={slot.start}
          label={describeSlot(slot).title}
          hint={joinFacts(
            describeDayAndTime(slot, nowMs),
            describeSlot(slot).caption,
          )}
        />
      ))}
    </Panel>
  );
}
