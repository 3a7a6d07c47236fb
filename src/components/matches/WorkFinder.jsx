import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { searchWorks } from '../../api/catalogue';
import { useServerView } from '../../hooks/useServerView';
import { useSettled } from '../../hooks/useSettled';
import { Field } from '../form/Field';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { ViewStates } from '../ui/ViewStates';
import { WorkRow } from './WorkRow';

const TYPING_PAUSE_MS = 300;

/** Shows a title's match, its other candidates and `children`, until the owner searches. */
export function WorkFinder({ match, saving, onPick, children }) {
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const found = useServerView(
    `works:${q}`,
    (client, signal) => searchWorks(client, q, { signal }),
    { enabled: q !== '', keep: false },
  );

  const panelOf = (title, works) =>
    works.length > 0 && (
      <Panel title={title}>
        {works.map(work => (
          <WorkRow
            key={work.id}
            work={work}
            isChosen={work.id === match.workId}
            isBusy={work.id === saving?.workId}
            disabled={saving !== null}
            onPress={() => onPick(work)}
          />
        ))}
      </Panel>
    );

  return (
    <>
      <Field
        label="Search the catalogue"
        hint="Type a title and perhaps its year, or paste an IMDb link or id."
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
      />
      {q ? (
        <ViewStates
          view={found}
          padded
          isEmpty={works => works.length === 0}
          empty={
            <EmptyState
              icon={SearchX}
              title="Nothing found"
              hint="Try the first words of the title. A new release may need newer files from IMDb."
            />
          }
        >
          {works => panelOf('Results', works)}
        </ViewStates>
      ) : (
        <>
          {match.work && panelOf('Matched to', [match.work])}
          {panelOf(
            match.work ? 'Similar titles' : 'It could be',
            match.candidates.filter(work => work.id !== match.workId),
          )}
          {children}
        </>
      )}
    </>
  );
}
