import { StyleSheet } from 'react-native';
import { formatCount, joinFacts } from '../../../contract/wording/formatText';
import { closeSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { RowLayout } from '../ui/RowLayout';
import { Sheet } from '../ui/Sheet';
import { SheetNote } from '../ui/SheetNote';

/** The lines of an imported file that gave no track, and why. */
export function LeftOutSheet({ playlist, leftOut, leftOutCount }) {
  const foundCount = playlist.itemIds.length;
  const unnamedCount = leftOutCount - leftOut.length;
  return (
    <Sheet
      title={`Imported ${foundCount} of ${formatCount(
        foundCount + leftOutCount,
        'track',
      )}`}
      subtitle={
        leftOutCount === 1 ? 'This one was left out.' : 'These were left out.'
      }
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      {leftOut.map(({ lineNo, text, reason }) => (
        <RowLayout
          key={lineNo}
          label={text}
          hint={joinFacts(`Line ${lineNo}`, reason)}
          style={styles.line}
        />
      ))}
      {unnamedCount > 0 && (
        <SheetNote>And {formatCount(unnamedCount, 'more line')}.</SheetNote>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 0, paddingVertical: space.sm },
});
