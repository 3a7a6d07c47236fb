import { StyleSheet } from 'react-native';
import { LibrarySegment } from '../components/library/LibrarySegment';
import { segments } from '../components/library/segments';
import { ChipRow } from '../components/ui/ChipRow';
import { useProfileValue } from '../hooks/useProfileValue';
import { useRefreshOnReturn } from '../hooks/useRefreshOnReturn';
import { space } from '../theme/tokens';

export default function LibraryScreen() {
  useRefreshOnReturn('library:');
  const [chosenKind, chooseKind] = useProfileValue('librarySegment');
  const segment =
    segments.find(({ kind }) => kind === chosenKind) ?? segments[0];
  const Segment = segment.Component ?? LibrarySegment;
  const picker = (
    <ChipRow
      label="Kind of media"
      options={segments.map(({ kind, label }) => ({ value: kind, label }))}
      value={segment.kind}
      onChange={chooseKind}
      style={styles.picker}
    />
  );

  return <Segment key={segment.kind} segment={segment} header={picker} />;
}

const styles = StyleSheet.create({
  picker: { marginTop: space.sm },
});
