import { isLimited } from '../../../contract/profileLimits';
import { openSheet } from '../../stores/sheets';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import { ValueRow } from '../ui/ValueRow';
import { AgeLimitRow } from './AgeLimitRow';
import { AllowedSourcesSheet } from './AllowedSourcesSheet';

const OVER_THE_FORM = { stacked: true };
const HOW_LIMITS_HOLD =
  'Going from this profile to a less limited one takes a PIN, and so does signing out.';

/** The rows for a form's `ageLimit`, `allowUnrated` and `sourceIds`. */
export function LimitsPanel({ form }) {
  const { ageLimit, allowUnrated, sourceIds } = form.values;

  function chooseSources() {
    const onChange = ids => form.setValue('sourceIds', ids);
    openSheet(
      AllowedSourcesSheet,
      { initialIds: sourceIds, onChange },
      OVER_THE_FORM,
    );
  }

  return (
    <Panel
      title="Limits"
      footer={isLimited(form.values) ? HOW_LIMITS_HOLD : undefined}
    >
      <AgeLimitRow form={form} />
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
