import { StyleSheet } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { space } from '../../theme/tokens';
import { RowGrid } from '../media/RowGrid';
import { SectionHeading } from '../ui/SectionHeading';
import { ResultRow } from './ResultRow';

/** One of `resultLinesOf`: a kind's heading, or some of its results. */
export function ResultLine({ line, query, onOpen, onUnfold }) {
  const { type, group, items, canUnfold } = line;

  if (type === 'heading') {
    const unfold = { label: 'Show more', onPress: () => onUnfold(group.kind) };
    return (
      <SectionHeading
        title={aboutKind(group.kind).heading}
        action={canUnfold && unfold}
        style={styles.heading}
      />
    );
  }
  return (
    <RowGrid>
      {items.map((item, column) => (
        <ResultRow
          key={column}
          item={item}
          query={query}
          onOpen={() => onOpen(item, group.items)}
        />
      ))}
    </RowGrid>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm, marginBottom: 0 },
});
