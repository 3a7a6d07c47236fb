import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { joinSpoken } from '../../../contract/wording/formatText';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { RowLayout } from '../ui/RowLayout';
import { Txt } from '../ui/Txt';
import { workCreditsOf, workFactsOf } from './describeMatch';

/** A work of the catalogue as a panel's row, which a tap picks. */
export function WorkRow({ work, isChosen = false, isBusy, disabled, onPress }) {
  const facts = workFactsOf(work);
  const credits = workCreditsOf(work);
  return (
    <Press
      feedback="row"
      role="radio"
      aria-checked={isChosen}
      aria-busy={isBusy}
      label={joinSpoken(work.title, facts, ...credits)}
      disabled={disabled && !isBusy}
      onPress={isBusy ? undefined : onPress}
    >
      <RowLayout
        label={work.title}
        color={isChosen ? 'brand' : undefined}
        below={<Txt variant="supporting">{facts}</Txt>}
        hint={credits.join('\n')}
      >
        {isBusy ? (
          <Dots decorative />
        ) : (
          <Icon
            icon={isChosen ? CircleCheck : Circle}
            color={isChosen ? 'brand' : 'textHint'}
          />
        )}
      </RowLayout>
    </Press>
  );
}
