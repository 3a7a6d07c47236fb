import X from 'lucide-react-native/icons/x';
import { MenuRow } from '../../../ui/MenuRow';
import { Sheet } from '../../../ui/Sheet';
import { ChoiceSearch } from './ChoiceSearch';

/** Picks the episode of a series to start from. `onChoose` takes its id, or null. */
export function EpisodeSheet({ seriesId, episodeId, labels, onChoose }) {
  function choose(choice) {
    labels.remember(choice);
    onChoose(choice.value);
  }

  return (
    <Sheet
      title={`Start ${labels.of('seriesIds', seriesId)} from`}
      subtitle="The series goes there once, when you save, and then carries on."
    >
      {episodeId !== null && (
        <MenuRow
          icon={X}
          label="Clear the choice"
          onPress={() => onChoose(null)}
        />
      )}
      <ChoiceSearch
        query={{ rule: 'episodes', seriesId }}
        placeholder="A title, S2 or S2E5"
      >
        {choice => (
          <MenuRow
            key={choice.value}
            label={choice.label}
            reason={choice.hint}
            selected={choice.value === episodeId}
            onPress={() => choose(choice)}
          />
        )}
      </ChoiceSearch>
    </Sheet>
  );
}
