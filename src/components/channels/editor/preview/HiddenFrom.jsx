import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import { Notice } from '../Notice';
import { describeHidden } from './describePreview';

/** Says who could not see a channel and why. If an age limit would help, one tap sets it. */
export function HiddenFrom({ hiddenFrom, onChange }) {
  const byCause = groupBy(hiddenFrom, one => `${one.because} ${one.until}`);

  return Object.entries(byCause).map(([cause, hidden]) => {
    const age = min(hidden.map(one => one.helpfulMaxAge));
    const action = age !== undefined && {
      label: age === 0 ? 'Keep it for little ones' : `Keep it to age ${age}`,
      onPress: () => onChange({ maxAge: age }),
    };
    return (
      <Notice key={cause} title={describeHidden(hidden)} action={action} />
    );
  });
}
