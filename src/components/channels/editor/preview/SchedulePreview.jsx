import { Notice } from '../Notice';
import { ViewStates } from '../../../ui/ViewStates';
import { describeHidden, describeTooLong } from './describePreview';
import { FirstSlots } from './FirstSlots';

/** What saving would give: who could not see it, what would never play, and the first slots. */
export function SchedulePreview({ preview, note }) {
  return (
    <ViewStates view={preview} padded>
      {({ slots, hiddenFrom = [], tooLongCount }) => (
        <>
          {hiddenFrom.map(hidden => (
            <Notice key={hidden.profileId} title={describeHidden(hidden)} />
          ))}
          {tooLongCount > 0 && (
            <Notice
              title={describeTooLong(tooLongCount)}
              message="Leave more time between two blocks to make room."
            />
          )}
          {slots.length > 0 && <FirstSlots slots={slots} note={note} />}
        </>
      )}
    </ViewStates>
  );
}
