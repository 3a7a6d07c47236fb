import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../contract/wording/formatText';
import { layout, space } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Txt } from '../ui/Txt';

const WORDS = {
  podcast: { heading: 'Episodes', noun: 'episode', unplayed: 'Unplayed' },
  youtubeChannel: { heading: 'Videos', noun: 'video', unplayed: 'Unwatched' },
};

/** The heading over a show's episodes, with their order and the unplayed filter. */
export function EpisodeTools({ show, total, choices, onChange }) {
  const words = WORDS[show.kind];
  const isNewestFirst = choices.order === 'newest';

  return (
    <View style={styles.row}>
      <Txt role="heading" variant="headingSmall">
        {total > 0 ? formatCount(total, words.noun) : words.heading}
      </Txt>
      <ChipGroup style={styles.chips}>
        <Chip
          icon={ArrowUpDown}
          label={isNewestFirst ? 'Newest' : 'Oldest'}
          onPress={() =>
            onChange({ ...choices, order: isNewestFirst ? 'oldest' : 'newest' })
          }
        />
        <Chip
          label={words.unplayed}
          selected={choices.unplayed}
          onPress={() => onChange({ ...choices, unplayed: !choices.unplayed })}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    paddingHorizontal: layout.pageEdge,
  },
  chips: { flexShrink: 1 },
});
