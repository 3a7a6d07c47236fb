import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Description } from '../detail/Description';
import { ShuffleChips } from './ShuffleChips';

/** What is written about an album or an artist, with its genres and moods. */
export function MusicNotes({ item }) {
  return (
    <View style={styles.notes}>
      {Boolean(item.description) && <Description text={item.description} />}
      <ShuffleChips genres={item.genres} moods={item.moods} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: layout.pageEdge,
  },
});
