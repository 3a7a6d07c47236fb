import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRST_RESULT_COUNT, useMoreResults } from '../../hooks/useSearch';
import { aboutKind } from '../../lib/itemKinds';
import { space } from '../../theme/tokens';
import { SectionHeading } from '../ui/SectionHeading';
import { ViewError } from '../ui/ViewError';
import { ResultRow } from './ResultRow';

const COUNT_BESIDE_OTHERS = 4;

/** The best results of one kind, and more of them on request. */
export function ResultGroup({ kind, items, query, field, isAlone, onOpen }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const serverHasMore = items.length >= FIRST_RESULT_COUNT;
  const more = useMoreResults(
    { query, field, kind },
    isUnfolded && serverHasMore,
  );
  const best = isAlone ? items : items.slice(0, COUNT_BESIDE_OTHERS);
  const shown = isUnfolded ? more.data ?? items : best;
  const canUnfold =
    !isUnfolded && (serverHasMore || best.length < items.length);
  const unfold = { label: 'Show more', onPress: () => setIsUnfolded(true) };
  const open = item => onOpen(item, (isUnfolded && more.data) || items);

  return (
    <View style={styles.group}>
      <SectionHeading
        title={aboutKind(kind).heading}
        action={canUnfold && unfold}
        style={styles.heading}
      />
      <ViewError view={more} />
      {shown.map(item => (
        <ResultRow key={item.id} item={item} query={query} onOpen={open} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: space.xl },
  heading: { marginBottom: space.xs },
});
