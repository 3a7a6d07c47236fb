import { useNavigation } from '@react-navigation/native';
import { aboutKind } from '../../../contract/kinds';
import {
  useChosenSegment,
  useChosenTab,
  useLibraryChoices,
} from '../../hooks/useLibraryChoices';
import { NO_FILTERS } from '../../lib/libraryQuery';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

/**
 * An item's genres. A tap shows that genre in the Library, if the Library
 * filters that kind by genre.
 */
export function GenreChips({ item }) {
  const navigation = useNavigation();
  const kind = item.kind === 'episode' ? 'series' : item.kind;
  const [, chooseSegment] = useChosenSegment();
  const [, chooseTab] = useChosenTab(kind);
  const choices = useLibraryChoices({ kind });

  function browse(genre) {
    choices.change({ ...NO_FILTERS, genre });
    chooseSegment(kind);
    chooseTab(kind);
    navigation.popTo('Tabs', { screen: 'Library' });
  }

  return (
    <ChipGroup>
      {item.genres.map(genre => (
        <Chip
          key={genre}
          label={genre}
          onPress={
            aboutKind(kind).isBrowsedByGenre ? () => browse(genre) : undefined
          }
        />
      ))}
    </ChipGroup>
  );
}
