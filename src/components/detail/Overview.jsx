import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { ActionRow } from './ActionRow';
import { Description } from './Description';
import { GenreChips } from './GenreChips';
import { PlayActions } from './PlayActions';

/** What follows the title: Play, the other actions, the description and the genres. */
export function Overview({ item, playable }) {
  return (
    <View style={styles.stack}>
      <View style={styles.actions}>
        {playable && <PlayActions item={item} playable={playable} />}
        <ActionRow item={item} />
      </View>
      {Boolean(item.description) &&
        (item.kind === 'podcastEpisode' ? (
          // Show notes are what the page is for, and hold addresses to copy.
          <Txt selectable>{item.description}</Txt>
        ) : (
          <Description text={item.description} />
        ))}
      {item.genres.length > 0 && <GenreChips item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: layout.pageEdge,
  },
  actions: { gap: space.md, maxWidth: layout.formMaxWidth },
});
