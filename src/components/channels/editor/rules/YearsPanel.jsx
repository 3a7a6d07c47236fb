import { StyleSheet, View } from 'react-native';
import { space } from '../../../../theme/tokens';
import { Field } from '../../../form/Field';
import { Chip } from '../../../ui/Chip';
import { ChipGroup } from '../../../ui/ChipGroup';
import { FoldingPanel } from '../../../ui/FoldingPanel';
import { numberTyped } from '../channelForm';
import { describeYears } from '../describeRules';

const DECADES = [1970, 1980, 1990, 2000, 2010, 2020];
const YEAR_LABELS = { yearFrom: 'From year', yearTo: 'To year' };
const ANY_YEAR = { yearFrom: null, yearTo: null };

function DecadeChip({ decade, rules, onChange }) {
  const years = { yearFrom: decade, yearTo: decade + 9 };
  const isChosen =
    rules.yearFrom === years.yearFrom && rules.yearTo === years.yearTo;
  return (
    <Chip
      label={`${decade}s`}
      selected={isChosen}
      onPress={() => onChange({ ...rules, ...(isChosen ? ANY_YEAR : years) })}
    />
  );
}

export function YearsPanel({ rules, onChange }) {
  return (
    <FoldingPanel title="Years" summary={describeYears(rules) || 'Any'}>
      <ChipGroup>
        {DECADES.map(decade => (
          <DecadeChip
            key={decade}
            decade={decade}
            rules={rules}
            onChange={onChange}
          />
        ))}
      </ChipGroup>
      <View style={styles.fields}>
        {Object.entries(YEAR_LABELS).map(([rule, label]) => (
          <Field
            key={rule}
            label={label}
            placeholder="Any"
            inputMode="numeric"
            returnKeyType="done"
            maxLength={4}
            value={`${rules[rule] ?? ''}`}
            onChangeText={text =>
              onChange({ ...rules, [rule]: numberTyped(text) })
            }
            style={styles.field}
          />
        ))}
      </View>
    </FoldingPanel>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.md, marginTop: space.sm },
  field: { flex: 1 },
});
