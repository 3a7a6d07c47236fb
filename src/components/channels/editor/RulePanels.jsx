import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CHANNEL_KINDS,
  kindsPlayedBy,
} from '../../../../contract/channelRules';
import { aboutKind } from '../../../../contract/kinds';
import { openSheet } from '../../../stores/sheets';
import { space } from '../../../theme/tokens';
import { Field } from '../../form/Field';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { FoldingPanel } from '../../ui/FoldingPanel';
import { choiceKeyOf, describeYears, labelsOf, toggled } from './channelForm';
import { ChoicesSheet } from './ChoicesSheet';

const SOURCE_RULES = {
  seriesIds: 'Series',
  folders: 'Folders',
  itemIds: 'Single items',
};
const GENRE_RULES = { genres: 'Genres' };

const headingOf = kind =>
  kind === 'track' ? 'Music' : aboutKind(kind).heading;

function KindsPanel({ form }) {
  const { kinds } = form.values;
  const whenNone = kindsPlayedBy(form.values).includes('youtube')
    ? 'All'
    : 'All but subscriptions';
  return (
    <FoldingPanel
      title="Media kinds"
      summary={kinds.map(headingOf).join(', ') || whenNone}
    >
      <ChipGroup>
        {CHANNEL_KINDS.map(kind => (
          <Chip
            key={kind}
            label={headingOf(kind)}
            selected={kinds.includes(kind)}
            onPress={() => form.setValue('kinds', toggled(kinds, kind))}
          />
        ))}
      </ChipGroup>
    </FoldingPanel>
  );
}

/**
 * Shows what is chosen for each rule as chips, with a sheet to add more.
 * `rules` maps each rule's name to its title.
 */
function ChoicesPanel({ form, channel, title, rules, whenNone }) {
  const [labels, setLabels] = useState(() => labelsOf(channel));
  const chosen = Object.keys(rules).flatMap(rule =>
    form.values[rule].map(value => ({
      rule,
      value,
      label: labels.get(choiceKeyOf(value)) || 'No longer in the library',
    })),
  );

  const choose = rule =>
    openSheet(ChoicesSheet, {
      title: rules[rule],
      rule,
      initiallyChosen: form.values[rule],
      onChange(values, { value, label }) {
        setLabels(known => new Map(known).set(choiceKeyOf(value), label));
        form.setValue(rule, values);
      },
    });

  return (
    <FoldingPanel
      title={title}
      summary={chosen.map(({ label }) => label).join(', ') || whenNone}
    >
      <ChipGroup>
        {chosen.map(({ rule, value, label }) => (
          <Chip
            key={choiceKeyOf(value)}
            label={label}
            removable
            onPress={() =>
              form.setValue(rule, toggled(form.values[rule], value))
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup>
        {Object.entries(rules).map(([rule, label]) => (
          <Chip
            key={rule}
            icon={Plus}
            label={label}
            aria-label={`Add ${label.toLowerCase()}`}
            onPress={() => choose(rule)}
          />
        ))}
      </ChipGroup>
    </FoldingPanel>
  );
}

function YearField({ form, name, label }) {
  return (
    <Field
      {...form.field(name)}
      label={label}
      placeholder="Any"
      inputMode="numeric"
      maxLength={4}
      onChangeText={text => form.setValue(name, text.replace(/\D/g, ''))}
      style={styles.year}
    />
  );
}

export function RulePanels({ form, channel }) {
  return (
    <View style={styles.panels}>
      <ChoicesPanel
        form={form}
        channel={channel}
        title="Play from"
        rules={SOURCE_RULES}
        whenNone="The whole library"
      />
      <KindsPanel form={form} />
      <ChoicesPanel
        form={form}
        channel={channel}
        title="Genres"
        rules={GENRE_RULES}
        whenNone="Any"
      />
      <FoldingPanel title="Years" summary={describeYears(form.values)}>
        <View style={styles.years}>
          <YearField form={form} name="yearFrom" label="From year" />
          <YearField form={form} name="yearTo" label="To year" />
        </View>
      </FoldingPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { gap: space.sm },
  years: { flexDirection: 'row', gap: space.md },
  year: { flex: 1 },
});
