import { StyleSheet, View } from 'react-native';
import { kindsWhere } from '../../../contract/kinds';
import { space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { Txt } from '../ui/Txt';

const PICTURE_WIDTH = 52;
const LARGE_PICTURE_WIDTH = 76;

/** A source's picture beside its title and `facts`. */
export function SourceSummary({
  type,
  title,
  artworkUrl,
  facts,
  isLarge = false,
  style,
}) {
  const [kind] = kindsWhere(({ subscription }) => subscription === type);
  return (
    <View style={[styles.row, style]}>
      <Artwork
        item={{ kind, title, artworkUrl }}
        width={isLarge ? LARGE_PICTURE_WIDTH : PICTURE_WIDTH}
      />
      <View style={styles.words}>
        <Txt variant={isLarge ? 'headingSmall' : 'itemName'} numberOfLines={2}>
          {title}
        </Txt>
        {Boolean(facts) && (
          <Txt
            variant={isLarge ? 'supporting' : 'caption'}
            color="textMuted"
            numberOfLines={2}
          >
            {facts}
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.hair },
});
