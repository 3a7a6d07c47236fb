import pick from 'lodash/pick';
import { isLimited } from '../../../contract/profileLimits';
import { NO_LIMITS } from '../../../contract/profiles';
import { openSheet } from '../../stores/sheets';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import { ValueRow } from '../ui/ValueRow';
import { AgeLimitRow } from './AgeLimitRow';
import { AllowedSourcesSheet } from './AllowedSourcesSheet';
import { PicksSheet } from './picks/PicksSheet';
import { hidesAny } from './picks/pickRules';
import { useSeenCount } from './picks/useSeenCount';

const OVER_THE_FORM = { stacked: true };
const LIMIT_FIELDS = [...Object.keys(NO_LIMITS), 'newPicks', 'clearsPicks'];
const HOW_LIMITS_HOLD =
  'Going from this profile to a less limited one takes a PIN, and so does signing out.';

/** The rows for a form's limits. `profile` is the saved one, unless it is new. */
export function LimitsPanel({ form, profile }) {
  const { name, ageLimit, allowUnrated, sourceIds } = form.values;
  const limits = {
    profileId: profile?.id,
    ...pick(form.values, LIMIT_FIELDS),
  };
  const count = useSeenCount(name, limits);

  function chooseSources() {
    const onChange = ids => form.setValue('sourceIds', ids);
    openSheet(
      AllowedSourcesSheet,
      { initialIds: sourceIds, onChange },
      OVER_THE_FORM,
    );
  }

  function pickTitles() {
    function onChange({ newPicks, clearsPicks }) {
      form.setValue('newPicks', newPicks);
      form.setValue('clearsPicks', clearsPicks);
    }
    openSheet(
      PicksSheet,
      { name, profile, initialLimits: limits, onChange },
      { ...OVER_THE_FORM, tall: true },
    );
  }

  const needsPinToLeave = isLimited(form.values) || hidesAny(profile, limits);
  return (
    <Panel
      title="Limits"
      footer={needsPinToLeave ? HOW_LIMITS_HOLD : undefined}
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
      <ValueRow
        label="Movies and series"
        hint={[count.sentence, count.warning].filter(Boolean).join(' ')}
        onPress={pickTitles}
      />
    </Panel>
  );
}
