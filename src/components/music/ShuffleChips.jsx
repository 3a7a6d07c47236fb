import Shuffle from 'lucide-react-native/icons/shuffle';
import { usePlayMusic } from '../../hooks/usePlayMusic';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

function ShuffleChip({ field, name, onStart }) {
  const { shuffle } = usePlayMusic();
  return (
    <Chip
      icon={Shuffle}
      label={name}
      aria-label={`Shuffle ${name}`}
      onPress={() => {
        onStart?.();
        shuffle({ [field]: name }, name);
      }}
    />
  );
}

/** A chip for each genre and mood, which shuffles all the music that has it. */
export function ShuffleChips({ genres = [], moods = [], onStart }) {
  const labels = [
    ...genres.map(name => ({ field: 'genre', name })),
    ...moods.map(name => ({ field: 'mood', name })),
  ];
  return (
    <ChipGroup>
      {labels.map((label, index) => (
        <ShuffleChip key={index} {...label} onStart={onStart} />
      ))}
    </ChipGroup>
  );
}
