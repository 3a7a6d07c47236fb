import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { ActionRow } from './ActionRow';
import { Description } from './Description';
import { PlayActions } from './PlayActions';

/** What follows the title: Play, the other actions, the description and the genres. */
export function Overview({ item, playable }) {
  return (
    <View style={styles.stack}>
      <View style={styles.actions}>
        {playable && <PlayActions item={item} playable={playable} />}
        <ActionRow item={item} />
      </View>
      {Boolean(item.description) && <Description text={item.description} />}
      {item.genres.length > 0 && (
        <ChipGroup>
          {item.genres.map(genre => (
            <Chip key={genre} label={genre} />
          ))}
        </ChipGroup>
      )}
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
