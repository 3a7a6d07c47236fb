import { StyleSheet, View } from 'react-native';
import {
  capitalised,
  formatCount,
  joinFacts,
} from '../../../contract/wording/formatText';
import { layout, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { shapes } from '../media/shapes';
import { Txt } from '../ui/Txt';

/** A person's portrait, what they do, and how much of their work the library has. */
export function PersonSummary({ person }) {
  const { name, pictureUrl, roles, items } = person;
  return (
    <View style={styles.row}>
      <Artwork
        item={{ kind: 'person', title: name, artworkUrl: pictureUrl }}
        width={shapes.circle.railWidth}
      />
      <View style={styles.words}>
        {roles.length > 0 && (
          <Txt variant="headingSmall">
            {joinFacts(...roles.map(capitalised))}
          </Txt>
        )}
        <Txt variant="supporting" color="textMuted">
          {formatCount(items.length, 'title')} in your library
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: layout.pageEdge,
    marginBottom: layout.sectionGap,
  },
  words: { flex: 1, gap: space.hair },
});
