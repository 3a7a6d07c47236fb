import {
  formatCount,
  joinFacts,
} from '../../../../contract/wording/formatText';
import { previewChannel } from '../../../api/channels';
import { useServerView } from '../../../hooks/useServerView';
import { useSettled } from '../../../hooks/useSettled';
import { describeSlot } from '../../../lib/channelSlots';
import { formatTimeOfDay } from '../../../utils/formatDate';
import { formatDuration } from '../../../utils/formatDuration';
import { Panel } from '../../ui/Panel';
import { Txt } from '../../ui/Txt';
import { ValueRow } from '../../ui/ValueRow';
import { ViewStates } from '../../ui/ViewStates';

const EDITING_PAUSE_MS = 400;

/** A server view of what the rules would play, a moment after they last changed. */
export function usePreview({ rules, order }) {
  const plan = useSettled(JSON.stringify({ rules, order }), EDITING_PAUSE_MS);
  return useServerView(
    `channelPreview:${plan}`,
    (client, signal) => previewChannel(client, JSON.parse(plan), { signal }),
    { keep: false },
  );
}

function describeMatches({ itemCount, durationSec }) {
  return itemCount === 0
    ? 'Nothing matches yet. Try fewer rules.'
    : joinFacts(formatCount(itemCount, 'item'), formatDuration(durationSec));
}

export function MatchCount({ preview: { data, error } }) {
  return (
    !error && (
      <Txt
        variant="supporting"
        color="textMuted"
        align="center"
        aria-live="polite"
      >
        {data ? describeMatches(data) : 'Counting…'}
      </Txt>
    )
  );
}

export function FirstSlots({ preview, note }) {
  return (
    <ViewStates view={preview} padded>
      {({ slots }) =>
        slots.length > 0 && (
          <Panel title="Preview" footer={note}>
            {slots.map(slot => (
              <ValueRow
                key={slot.start}
                label={describeSlot(slot).title}
                hint={joinFacts(
                  formatTimeOfDay(slot.start),
                  describeSlot(slot).caption,
                )}
              />
            ))}
          </Panel>
        )
      }
    </ViewStates>
  );
}
