import { StyleSheet } from 'react-native';
import { LibrarySegment } from '../components/library/LibrarySegment';
import { ChipRow } from '../components/ui/ChipRow';
import { useChosenSegment } from '../hooks/useLibraryChoices';
import { useRefreshOnReturn } from '../hooks/useRefreshOnReturn';
import { useSession } from '../hooks/useSession';
import { space } from '../theme/tokens';
import { segments } from './librarySegments';

export default function LibraryScreen() {
  useRefreshOnReturn('library:');
  const [chosenKind, chooseKind] = useChosenSegment();
  const { server } = useSession();
  const offered = segments.filter(
    ({ edition }) => !edition || edition === server?.edition,
  );
  const segment = offered.find(({ kind }) => kind === chosenKind) ?? offered[0];
  const Segment = segment.Component ?? LibrarySegment;
  const picker = (
    <ChipRow
      label="Kind of media"
      options={offered.map(({ kind, label }) => ({ value: kind, label }))}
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
