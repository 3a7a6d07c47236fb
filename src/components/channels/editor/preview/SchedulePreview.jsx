import { ViewStates } from '../../../ui/ViewStates';
import { Notice } from '../Notice';
import { describeTooLong } from './describePreview';
import { FirstSlots } from './FirstSlots';
import { HiddenFrom } from './HiddenFrom';

/** What saving would give: who could not see it, what would never play, and the first slots. */
export function SchedulePreview({ preview, note, onChange }) {
  return (
    <ViewStates view={preview} padded>
      {({ slots, hiddenFrom = [], tooLongCount }) => (
        <>
          <HiddenFrom hiddenFrom={hiddenFrom} onChange={onChange} />
          {tooLongCount > 0 && (
            <Notice
              title={describeTooLong(tooLongCount)}
              message="Leave more time between two blocks to make room."
            />
          )}
          {slots.length > 0 && (
            <FirstSlots title="Preview" slots={slots} note={note} />
          )}
        </>
      )}
    </ViewStates>
  );
}
