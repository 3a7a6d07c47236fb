import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { ChipRow } from '../ui/ChipRow';
import { SectionHeading } from '../ui/SectionHeading';

/** The heading over a series' episodes, with a chip for each group if there are several. */
export function SeasonPicker({ groups, shown, onChoose }) {
  const hasChoice = groups.length > 1;
  return (
    <View style={styles.block}>
      <SectionHeading
        title={hasChoice ? 'Episodes' : shown.label}
        style={styles.spaced}
      />
      {hasChoice && (
        <ChipRow
          label="Seasons"
          options={groups}
          value={shown.value}
          onChange={onChoose}
          style={styles.spaced}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: layout.sectionGap },
  spaced: { marginBottom: space.sm },
});
