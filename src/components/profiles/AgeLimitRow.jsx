import {
  ageLimitOptions,
  describeAgeLimit,
} from '../../../contract/wording/describeLimits';
import { openSheet } from '../../stores/sheets';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { ValueRow } from '../ui/ValueRow';

/** The row for the `ageLimit` of a form in a sheet. */
export function AgeLimitRow({ form }) {
  const { ageLimit } = form.values;
  const choice = {
    title: 'Age limit',
    subtitle: 'Anything rated for older viewers is hidden',
    options: ageLimitOptions(ageLimit),
    value: ageLimit,
    onChoose: age => form.setValue('ageLimit', age),
  };
  return (
    <ValueRow
      label="Age limit"
      value={describeAgeLimit(ageLimit)}
      onPress={() => openSheet(ChoiceSheet, choice, { stacked: true })}
    />
  );
}
