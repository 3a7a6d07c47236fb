import {
  ageLimitOptions,
  describeAgeLimit,
  describeWayRound,
} from '../../lib/profileLimits';
import { ChoiceSheet } from '../../overlays/ChoiceSheet';
import { openSheet } from '../../overlays/sheets';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import { ValueRow } from '../ui/ValueRow';
import { AllowedSourcesSheet } from './AllowedSourcesSheet';

const OVER_THE_FORM = { stacked: true };

/** The rows for a form's `ageLimit`, `allowUnrated` and `sourceIds`. */
export function LimitsPanel({ form, otherProfiles }) {
  const { ageLimit, allowUnrated, sourceIds } = form.values;

  function chooseAge() {
    const choice = {
      title: 'Age limit',
      subtitle: 'Anything rated for older viewers is hidden',
      options: ageLimitOptions(ageLimit),
      value: ageLimit,
      onChoose: age => form.setValue('ageLimit', age),
    };
    openSheet(ChoiceSheet, choice, OVER_THE_FORM);
  }

  function chooseSources() {
    const onChange = ids => form.setValue('sourceIds', ids);
    openSheet(
      AllowedSourcesSheet,
      { initialIds: sourceIds, onChange },
      OVER_THE_FORM,
    );
  }

  return (
    <Panel title="Limits" footer={describeWayRound(form.values, otherProfiles)}>
      <ValueRow
        label="Age limit"
        value={describeAgeLimit(ageLimit)}
        onPress={chooseAge}
      />
      {ageLimit !== null && (
        <SwitchRow
          label="Allow unrated"
          hint="Movies, episodes and subscriptions that have no rating"
          value={allowUnrated}
          onChange={isAllowed => form.setValue('allowUnrated', isAllowed)}
        />
      )}
      <ValueRow
        label="Sources"
        value={sourceIds ? `${sourceIds.length} chosen` : 'All'}
        onPress={chooseSources}
      />
    </Panel>
  );
}
