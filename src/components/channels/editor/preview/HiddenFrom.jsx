import groupBy from 'lodash/groupBy';
import { useSession } from '../../../../hooks/useSession';
import { Notice } from '../Notice';
import { describeHidden } from './describePreview';

/** The lowest age limit among the profiles that the channel's rules shut out, or Infinity. */
function lowestLimitOf(hidden, profiles) {
  const ids = hidden.filter(one => !one.until).map(one => one.profileId);
  const limits = profiles
    .filter(profile => ids.includes(profile.id))
    .map(profile => profile.ageLimit ?? Infinity);
  return Math.min(...limits);
}

/** Says who could not see a channel and why. If a lower `maxAge` would help, one tap sets it. */
export function HiddenFrom({ hiddenFrom, maxAge, onChange }) {
  const { profiles } = useSession();
  const byCause = groupBy(hiddenFrom, one => `${one.because} ${one.until}`);

  return Object.entries(byCause).map(([cause, hidden]) => {
    const age = lowestLimitOf(hidden, profiles);
    const action = age < (maxAge ?? Infinity) && {
      label: age === 0 ? 'Keep it for little ones' : `Keep it to age ${age}`,
      onPress: () => onChange({ maxAge: age }),
    };
    return (
      <Notice key={cause} title={describeHidden(hidden)} action={action} />
    );
  });
}
