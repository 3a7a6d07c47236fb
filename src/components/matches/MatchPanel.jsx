import { useNavigation } from '@react-navigation/native';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { workFactsOf } from './describeMatch';

function rowOf({ work, workId }) {
  if (work) {
    return { label: work.title, hint: workFactsOf(work), value: 'Change' };
  }
  return workId
    ? { label: `IMDb id ${workId}`, value: 'Change' }
    : { label: 'Find a match', hint: 'Adds genres, cast and a score.' };
}

/** Leads to the match of a film or series. A library without a catalogue shows nothing. */
export function MatchPanel({ match }) {
  const navigation = useNavigation();
  if (!match.hasCatalogue && !match.workId) {
    return null;
  }
  return (
    <Panel title="IMDb match">
      <ValueRow
        {...rowOf(match)}
        onPress={() =>
          navigation.navigate('Match', { itemId: match.id, title: match.title })
        }
      />
    </Panel>
  );
}
