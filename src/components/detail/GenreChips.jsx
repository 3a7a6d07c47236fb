import { useNavigation } from '@react-navigation/native';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useProfileValue } from '../../hooks/useProfileValue';
import { segments } from '../library/segments';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

/** An item's genres. A tap shows that genre in the Library, where the kind has a segment. */
export function GenreChips({ item }) {
  const navigation = useNavigation();
  const kind = item.kind === 'episode' ? 'series' : item.kind;
  const hasSegment = segments.some(segment => segment.kind === kind);
  const [, chooseSegment] = useProfileValue('librarySegment');
  const choices = useLibraryChoices({ kind });

  function browse(genre) {
    choices.change({ genre, year: undefined, unwatched: undefined });
    chooseSegment(kind);
    navigation.popTo('Tabs', { screen: 'Library' });
  }

  return (
    <ChipGroup>
      {item.genres.map(genre => (
        <Chip
          key={genre}
          label={genre}
          onPress={hasSegment ? () => browse(genre) : undefined}
        />
      ))}
    </ChipGroup>
  );
}
