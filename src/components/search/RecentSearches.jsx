import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Press } from '../ui/Press';
import { RowLayout } from '../ui/RowLayout';
import { SectionHeading } from '../ui/SectionHeading';

/** What Search shows before anything is typed. */
export function RecentSearches({ searches, onChoose, onClear }) {
  if (searches.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="What are you in the mood for?"
        hint="Try a title, an actor, an artist, an album, a genre, a year or a mood."
      />
    );
  }

  return (
    <>
      <SectionHeading
        title="Recent searches"
        action={{ label: 'Clear', onPress: onClear }}
        style={styles.heading}
      />
      {searches.map(query => (
        <Press
          key={query}
          feedback="row"
          label={query}
          onPress={() => onChoose(query)}
        >
          <RowLayout icon={History} label={query} style={styles.row} />
        </Press>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.lg, marginBottom: 0 },
  row: { minHeight: layout.controlHeight, paddingHorizontal: layout.pageEdge },
});
