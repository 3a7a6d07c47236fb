import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { ActionRow } from './ActionRow';
import { Description } from './Description';
import { GenreChips } from './GenreChips';
import { Makers } from './Makers';
import { PlayActions } from './PlayActions';

/**
 * What follows the title: Play and the other actions, then the description, the
 * makers and the genres. The two parts stand side by side where both fit.
 */
export function Overview({ item, playable }) {
  return (
    <View style={styles.parts}>
      <View style={[styles.part, styles.actions]}>
        {playable && <PlayActions item={item} playable={playable} />}
        <ActionRow item={item} />
      </View>
      <View style={[styles.part, styles.about]}>
        {Boolean(item.description) &&
          (item.kind === 'podcastEpisode' ? (
            // Show notes are what the page is for, and hold addresses to copy.
            <Txt selectable>{item.description}</Txt>
          ) : (
            <Description text={item.description} />
          ))}
        <Makers item={item} />
        {item.genres.length > 0 && <GenreChips item={item} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    columnGap: space.huge,
    paddingTop: space.lg,
    paddingHorizontal: layout.pageEdge,
  },
  part: {
    flexBasis: layout.rowMinWidth,
    flexGrow: 1,
    flexShrink: 1,
    gap: space.md,
  },
  actions: { maxWidth: layout.formMaxWidth },
  about: { maxWidth: layout.columnMaxWidth },
});
